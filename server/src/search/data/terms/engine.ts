/** canonical name, synonyms > broader term */
export const ENGINE_TERMS = {
  part: `
キャブレター,キャブ,キャブレーター,carburetor,carburettor,carb,気化器
エアクリーナー,エアクリ,エアフィルター,エアエレメント,air cleaner,air filter
エアクリーナーボックス,エアクリボックス,エアボックス,airbox
パワーフィルター,パワフィル,pod filter>エアクリーナー
ファンネル,エアファンネル,velocity stack
インシュレーター,insulator
インテークマニホールド,インマニ,intake manifold
メインジェット,main jet
スロージェット,パイロットジェット,pilot jet
スロットルボディ,スロボ,throttle body
インジェクター,injector
燃料ポンプ,フューエルポンプ,ガソリンポンプ,燃ポン,fuel pump
燃料コック,フューエルコック,ガソリンコック,petcock
燃料ホース,フューエルホース,ガソリンホース,fuel hose
燃料フィルター,フューエルフィルター,fuel filter
ピストンリング,piston ring,piston rings
シリンダーヘッド,cylinder head
ヘッドカバー,シリンダーヘッドカバー,valve cover
ボアアップ,big bore
カムシャフト,ハイカム,camshaft
カムチェーン,タイミングチェーン,cam chain
ロッカーアーム,rocker arm
バルブスプリング,valve spring
タペット,tappet
クランクシャフト,crankshaft
クランクケース,crankcase
コンロッド,コネクティングロッド,connecting rod
エンジンカバー,engine cover
ポイントカバー,パルサーカバー,points cover
ジェネレーターカバー,ダイナモカバー,stator cover
クラッチ,clutch
クラッチカバー,clutch cover
クラッチプレート,クラッチ板,クラッチディスク,フリクションプレート,フリクションディスク,clutch plate
クラッチワイヤー,クラッチケーブル,clutch cable
クラッチレリーズ,clutch slave cylinder
スロットルワイヤー,アクセルワイヤー,スロットルケーブル,アクセルケーブル,throttle cable
ハイスロットル,ハイスロ,quick throttle
トランスミッション,ミッション,transmission,gearbox
キックペダル,キックアーム,キックスターター,kick starter
オイルクーラー,oil cooler
オイルフィルター,オイルエレメント,oil filter
オイルポンプ,oil pump
オイルパン,oil pan,sump
オイルフィラーキャップ,フィラーキャップ,oil filler cap
オイルキャッチタンク,キャッチタンク,catch can
ドレンボルト,drain bolt
ラジエーター,ラジエター,radiator
ラジエーターホース,radiator hose
ウォーターポンプ,water pump
サーモスタット,thermostat
プーリー,ハイスピードプーリー,ハイプリ,バリエーター,pulley,variator
ウェイトローラー,roller weights
ドライブベルト,Vベルト,drive belt
リードバルブ,reed valve
チェーン,ドライブチェーン,シールチェーン,chain
スプロケット,スプロケ,sprocket,sprockets
`,
  general: `
エンジン,engine,E/G
ピストン,piston,pistons
シリンダー,cylinder
ガスケット,パッキン,gasket,gaskets
オイルシール,oil seal
スロットル,アクセル,throttle
インジェクション,fuel injection
腰上,top end
腰下,bottom end
FCR>キャブレター
TMR>キャブレター
`,
  brand: `
ケーヒン,KEIHIN,京浜
ミクニ,MIKUNI
ワイセコ,WISECO
K&N
DID,大同工業
江沼,EKチェーン
マロッシ,MALOSSI
`,
};
