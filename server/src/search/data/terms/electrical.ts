/** canonical name, synonyms > broader term */
export const ELECTRICAL_TERMS = {
  part: `
ヘッドライト,ヘッドランプ,前照灯,headlight,headlights,headlamp
テールランプ,テールライト,ブレーキランプ,ストップランプ,尾灯,tail light,tail lamp
テールレンズ,tail lens
LEDテールランプ,LEDテール
ウインカー,方向指示器,ターンシグナル,turn signal,turn signals,indicators,blinker,blinkers,winker
ウインカーリレー,フラッシャーリレー,ICリレー,flasher relay
フォグランプ,フォグライト,フォグ,補助灯,fog light,fog lamp
ポジションランプ,デイライト,position lamp
ナンバー灯,ライセンスランプ,plate light
バッテリー,蓄電池,battery,batteries
バッテリー充電器,バッテリーチャージャー,トリクル充電器,battery charger
レギュレーター,レギュレター,レクチファイア,regulator,rectifier
ステーターコイル,ステーター,stator
ジェネレーター,オルタネーター,ダイナモ,generator,alternator
フライホイール,アウターローター,インナーローター,flywheel
セルモーター,スターターモーター,セルスターター,starter motor
スターターリレー,セルリレー,マグネットスイッチ,starter relay
イグニッションコイル,IGコイル,点火コイル,ignition coil
スパークプラグ,プラグ,点火プラグ,spark plug,spark plugs
プラグコード,ハイテンションコード,plug lead,plug wire
プラグキャップ,plug cap
CDI,イグナイター,igniter
ECU,ECM,エンジンコンピューター
サブコン,サブコンピューター,インジェクションコントローラー,fuel controller
ハーネス,メインハーネス,配線,wiring harness,harness,loom
メーター,計器,meter,gauge,gauges
スピードメーター,速度計,speedometer,speedo
タコメーター,回転計,tachometer,rev counter
油温計,油温メーター,oil temperature gauge>メーター
水温計,水温メーター,water temperature gauge>メーター
燃料計,フューエルメーター,fuel gauge>メーター
電圧計,ボルトメーター,voltmeter>メーター
シフトインジケーター,ギアポジションインジケーター,ギアインジケーター,gear indicator
クイックシフター,オートシフター,quickshifter
ハンドルスイッチ,スイッチボックス,switchgear
キルスイッチ,kill switch
キーシリンダー,メインスイッチ,イグニッションスイッチ,キーセット,ignition switch
ホーン,クラクション,警音器,horn
グリップヒーター,ホットグリップ,グリヒ,heated grips
ETC車載器,ETC
ドライブレコーダー,ドラレコ,dash cam
USB電源,USB充電器,USBチャージャー,USBポート,USBソケット,USB charger
ナビ,ナビゲーション,sat nav
イモビライザー,イモビ,盗難警報器,immobiliser
O2センサー,oxygen sensor
ヒューズ,fuse,fuses
`,
  general: `
電装,電装品,electrical
LED
HID
バルブ,電球,bulb,bulbs
ライト,ランプ,light,lights,lamp
リレー,relay
スイッチ,switch
センサー,sensor
レンズ,lens
リチウム,lithium
イリジウム,iridium
`,
  brand: `
ユアサ,GSユアサ,YUASA,湯浅
NGK,日本特殊陶業
デンソー,DENSO
ウオタニ,ASウオタニ,UOTANI
ミツバ,ミツバサンコーワ,MITSUBA
スフィアライト,SPHERE LIGHT
マーシャル,MARCHAL
シビエ,CIBIÉ
スタンレー,STANLEY
プロテック,PROTEC
`,
};
