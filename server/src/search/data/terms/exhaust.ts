/** canonical name, synonyms > broader term */
export const EXHAUST_TERMS = {
  part: `
マフラー,エキゾースト,エグゾースト,排気管,muffler,mufflers,exhaust,exhausts
フルエキゾーストマフラー,フルエキ,フルエキゾースト,フルエキマフラー,full exhaust,full system
スリップオンマフラー,スリップオン,スリポン,slip-on
サイレンサー,消音器,silencer>マフラー
エキゾーストパイプ,エキパイ,エキマニ,フロントパイプ,exhaust pipe,header pipe,headers
集合マフラー,集合管
ショート管マフラー,ショート管
直管マフラー,直管
チャンバー,expansion chamber>マフラー
バッフル,インナーサイレンサー,インナーバッフル,baffle,db killer
中間パイプ,リンクパイプ,センターパイプ,ジョイントパイプ,link pipe,mid pipe>マフラー
マフラーガスケット,エキゾーストガスケット,エキパイガスケット,exhaust gasket
マフラーステー,サイレンサーステー,exhaust hanger
マフラーバンド,サイレンサーバンド,exhaust clamp
ヒートガード,マフラーガード,マフラープロテクター,マフラーカバー,ヒートプロテクター,ヒートシールド,遮熱板,heat shield
サーモバンテージ,バンテージ,耐熱布,exhaust wrap
グラスウール,消音材,muffler packing
触媒,キャタライザー,catalyser,catalytic converter
キャブトンマフラー,キャブトン
メガホンマフラー,メガホン
ドラッグパイプ,drag pipes>マフラー
`,
  general: `
JMCA,政府認証
`,
  brand: `
ヨシムラ,YOSHIMURA,吉村
モリワキ,MORIWAKI,森脇
アクラポビッチ,アクラポヴィッチ,アクラ,Akrapovič
ビームス,BEAMS
アールズギア,r's gear
ノジマ,NOJIMA
テルミニョーニ,テルミ,Termignoni
SCプロジェクト,SC-PROJECT
バンス&ハインズ,バンスアンドハインズ,バンス,Vance & Hines
スーパートラップ,スパトラ,SuperTrapp
ナサート,NASSERT
トリックスター,TRICK STAR
レオビンチ,LeoVince
`,
};
