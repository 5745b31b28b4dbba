/** canonical name, synonyms > broader term */
export const TYRE_AND_WHEEL_TERMS = {
  part: `
タイヤ,タイア,tyre,tyres,tire,tires
フロントタイヤ,Fタイヤ,前タイヤ,front tyre,front tire
リアタイヤ,Rタイヤ,後タイヤ,後ろタイヤ,rear tyre,rear tire
ブロックタイヤ,オフロードタイヤ,オフタイヤ,knobby
ホイール,ホイル,ウィール,wheel,wheels
フロントホイール,Fホイール,前輪,front wheel
リアホイール,Rホイール,後輪,rear wheel
キャストホイール,キャスト,cast wheel
スポークホイール,ワイヤーホイール,spoked wheel
リム,rim,rims
スポーク,spoke,spokes
ハブ,hub
ハブダンパー,cush drive
アクスルシャフト,アクスル,車軸,axle
ホイールベアリング,ハブベアリング,wheel bearing
タイヤチューブ,inner tube
エアバルブ,タイヤバルブ,valve stem
リムステッカー,リムストライプ,ホイールステッカー,rim stripe
ビードストッパー,rim lock
`,
  general: `
チューブ,tube
チューブレス,tubeless
バイアス,bias ply
ハイグリップ
バリ山,バリ溝
`,
  brand: `
ブリヂストン,ブリジストン,ブリッヂストン,BRIDGESTONE>タイヤ
バトラックス,BATTLAX>タイヤ
ダンロップ,DUNLOP>タイヤ
ミシュラン,MICHELIN>タイヤ
ピレリ,PIRELLI>タイヤ
メッツラー,メッツェラー,METZELER>タイヤ
IRC,井上ゴム>タイヤ
シンコー,SHINKO>タイヤ
ティムソン,TIMSUN>タイヤ
ゲイルスピード,ゲイル,GALE SPEED
マルケジーニ,マルケ,Marchesini>ホイール
ダイマグ,DYMAG>ホイール
マグタン,MAGTAN>ホイール
`,
};
