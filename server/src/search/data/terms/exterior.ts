/** canonical name, synonyms > broader term */
export const EXTERIOR_TERMS = {
  part: `
タンク,ガソリンタンク,燃料タンク,フューエルタンク,tank,fuel tank,gas tank
タンクキャップ,フューエルキャップ,ガソリンキャップ,給油キャップ,fuel cap
タンクパッド,タンクパット,タンクプロテクター,ニーグリップパッド,tank pad
カウル,カウリング,フェアリング,cowl,fairing,fairings>外装
アッパーカウル,フロントカウル,upper fairing
アンダーカウル,ロアカウル,belly pan
サイドカウル,ミドルカウル,side fairing
テールカウル,シートカウル,リアカウル,tail cowl
ビキニカウル,bikini fairing
ロケットカウル
サイドカバー,side cover,side covers,side panel>外装
シュラウド,shroud>外装
レッグシールド,leg shield
フェンダー,泥除け,泥よけ,マッドガード,fender,mudguard>外装
フロントフェンダー,Fフェンダー,front fender
リアフェンダー,Rフェンダー,rear fender
インナーフェンダー,hugger
フェンダーレス,フェンレス,フェンダーエリミネーター,fender eliminator,tail tidy
スクリーン,ウインドスクリーン,ウインドシールド,風防,screen,windscreen,windshield
メーターバイザー,flyscreen
シート,seat,saddle
シングルシート,ソロシート,solo seat
タンデムシート,ピリオンシート,リアシート,pillion seat
タックロールシート,タックロール
ローシート,アンコ抜きシート,ローダウンシート,low seat
三段シート,3段シート
シートカバー,シート表皮,シートレザー,seat cover
シートレール,サブフレーム,subframe
フレーム,frame
ミラー,バックミラー,サイドミラー,mirror,mirrors
バーエンドミラー,bar end mirror
ハンドル,ハンドルバー,handlebar,handlebars
セパレートハンドル,セパハン,クリップオン,clip-on,clip-ons
アップハンドル,アップハン
バーハンドル,バーハン
コンチネンタルハンドル,コンチハン
絞りハンドル,しぼりハンドル,シボハン
ハンドルポスト,ハンドルクランプ,ライザー,riser,risers
グリップ,ハンドルグリップ,grip,grips
バーエンド,グリップエンド,bar end,bar ends
クラッチレバー,clutch lever
ハンドガード,ナックルガード,ナックルバイザー,handguard,handguards
ステップ,フットペグ,フットレスト,footpeg,footpegs,footrest
バックステップ,バクステ,rearsets,rearset
タンデムステップ,ピリオンステップ,passenger pegs
シフトペダル,チェンジペダル,shift pedal,gear lever
サイドスタンド,キックスタンド,side stand,kickstand
センタースタンド,メインスタンド,センスタ,centre stand,center stand
グラブバー,タンデムバー,グラブレール,grab bar,grab rail
バックレスト,シーシーバー,背もたれ,backrest,sissy bar
キャリア,荷台,carrier,luggage rack,rack
トップケース,リアボックス,トップボックス,top case,top box
パニアケース,サイドケース,サイドボックス,バリオケース,パニア,pannier,panniers
エンジンガード,クラッシュバー,engine guard,crash bar,crash bars
エンジンスライダー,フレームスライダー,クラッシュパッド,frame slider
ラジエーターガード,ラジエーターコアガード,コアガード,ラジエーターカバー,radiator guard
チェーンカバー,チェーンガード,チェーンケース,chain guard
スキッドプレート,アンダーガード,skid plate,bash plate
ナンバーステー,ナンバープレートホルダー,ナンバーホルダー,plate holder
エンブレム,emblem,badge
サイドバッグサポート,サドルバッグサポート,サイドバックサポート,バッグサポート,パニアステー
ヘッドライトガード,ライトガード,ヘッドライトグリル
アルフィンカバー,アルフィン>サイドカバー
`,
  general: `
外装,bodywork,exterior
レバー,lever,levers
スライダー,slider,sliders
アンコ抜き,あんこ抜き
`,
  brand: `
ジビ,GIVI
シャッド,SHAD
ハリケーン,HURRICANE
マジカルレーシング,Magical Racing
ベビーフェイス,BABY FACE
エフェックス,EFFEX
プーチ,Puig
ゼログラビティ,ZERO GRAVITY
リゾマ,rizoma
レンサル,Renthal
ジータ,ZETA
ナポレオン,NAPOLEON
ドレミコレクション,ドレミ,DOREMI COLLECTION
旭風防,旭精器
`,
};
