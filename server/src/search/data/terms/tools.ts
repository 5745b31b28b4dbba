/** canonical name, synonyms > broader term */
export const TOOL_TERMS = {
  part: `
工具,ツール,tool,tools
車載工具,ツールキット,tool kit
工具箱,ツールボックス,ツールチェスト,toolbox
レンチ,スパナ,wrench,spanner>工具
トルクレンチ,トルレン,torque wrench
プラグレンチ,プラグソケット,plug wrench
六角レンチ,ヘキサゴンレンチ,ヘックスレンチ,アーレンキー,hex key,allen key
メガネレンチ,ring spanner
モンキーレンチ,モンキースパナ,adjustable wrench
ラチェット,ラチェットハンドル,ラチェットレンチ,ratchet>工具
スピンナーハンドル,ブレーカーバー,breaker bar
ソケットレンチ,ソケットセット,socket set
インパクトレンチ,impact wrench
ドライバー,ねじ回し,screwdriver>工具
プライヤー,ペンチ,pliers>工具
メンテナンススタンド,レーシングスタンド,メンテスタンド,バイクスタンド,paddock stand
リアメンテナンススタンド,リアスタンド,rear stand
フロントメンテナンススタンド,フロントスタンド,front stand
ジャッキ,バイクリフト,バイクジャッキ,jack
タイヤレバー,tyre lever,tire iron>工具
ビードブレーカー,bead breaker
ホイールバランサー,wheel balancer
チェーンカッター,チェーンツール,カシメ工具,chain breaker>工具
プーラー,puller>工具
プーリーホルダー,ユニバーサルホルダー,pulley holder
エアゲージ,タイヤゲージ,空気圧計,tyre gauge,tire gauge
空気入れ,エアポンプ,エアコンプレッサー,air pump
バキュームゲージ,負圧計,同調ゲージ,vacuum gauge
シックネスゲージ,隙間ゲージ,feeler gauge
コンプレッションゲージ,圧縮計,compression tester
テスター,マルチメーター,multimeter
ノギス,vernier
スプリングフック,spring hook
パンク修理キット,パンク修理,puncture repair kit
`,
  general: `
特殊工具,SST
`,
  brand: `
KTC,京都機械工具
トネ,TONE
スナップオン,Snap-on
コーケン,Ko-ken
アストロプロダクツ,ASTRO PRODUCTS
ジェイトリップ,Jトリップ,J-TRIP
東日,TOHNICHI
クニペックス,KNIPEX
`,
};
