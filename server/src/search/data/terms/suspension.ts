/** canonical name, synonyms > broader term */
export const SUSPENSION_TERMS = {
  part: `
サスペンション,サス,suspension
フロントフォーク,フォーク,Fフォーク,フロントサス,フロントサスペンション,fork,forks,front fork>サスペンション
リアサスペンション,リアサス,リアショック,リアクッション,Rサス,Rショック,ショックアブソーバー,ショック,rear shock,rear shocks,shock,shocks,shock absorber
インナーチューブ,フォークパイプ,fork tube,stanchion>フロントフォーク
アウターチューブ,ボトムケース,fork lower>フロントフォーク
フォークスプリング,fork spring,fork springs
フォークシール,フォークオイルシール,fork seal,fork seals
フォークブーツ,fork boots,fork gaiters
イニシャルアジャスター,プリロードアジャスター,preload adjuster
スイングアーム,スウィングアーム,スイングアームASSY,swingarm
ロングスイングアーム,ロンスイ
ステム,ステアリングステム,三又,三つ又,三叉,アンダーブラケット,triple tree
トップブリッジ,top bridge,top yoke
ステムベアリング,ステアリングベアリング,head bearing
ステアリングダンパー,ステダン,steering damper
ローダウンリンク,ローダウンキット,ロワリングキット,lowering link
リンクロッド,リンクプレート,サスリンク,linkage
スタビライザー,スタビ,fork brace
車高調,車高調整キット,ride height adjuster
ロングホイールベース,ロンホイ
`,
  general: `
倒立,upside down,inverted
正立
ローダウン,lowering
`,
  brand: `
オーリンズ,Öhlins
ナイトロン,NITRON
YSS
ショーワ,SHOWA
カヤバ,KYB,KAYABA
ハイパープロ,HYPERPRO
ホワイトパワー,White Power
クァンタム,QUANTUM
`,
};
