/** canonical name, synonyms > broader term */
export const GEAR_TERMS = {
  part: `
ヘルメット,メット,helmet,helmets
フルフェイスヘルメット,フルフェイス,フルヘル,full face
ジェットヘルメット,ジェッペル,ジェットヘル,オープンフェイス,open face
システムヘルメット,フリップアップ,modular helmet
ハーフヘルメット,半ヘル,半キャップ,半帽,half helmet
オフロードヘルメット,オフヘル,オフメット,motocross helmet
コルク半ヘルメット,コルク半
シールド,ヘルメットシールド,shield,visor
ピンロックシート,ピンロック,曇り止めシート,Pinlock
チークパッド,cheek pads
ゴーグル,goggles
インカム,インターコム,ヘッドセット,intercom
ジャケット,ブルゾン,ジャンパー,JKT,jacket,jackets>ウェア
レザージャケット,革ジャン,皮ジャン,革ジャケット,ライダース,leather jacket
メッシュジャケット,メッシュジャケ,mesh jacket
ライディングジャケット,ライジャケ,riding jacket
パンツ,ズボン,pants,trousers>ウェア
レザーパンツ,革パン,革パンツ,leather pants
レーシングスーツ,革ツナギ,ツナギ,つなぎ,レザースーツ,racing suit,leathers>ウェア
グローブ,手袋,glove,gloves
ブーツ,boot,boots
シューズ,靴,ライディングシューズ,ライシュー,shoes
レインウェア,レインスーツ,カッパ,合羽,雨具,rain suit,rainwear
プロテクター,protector,armour,armor
胸部プロテクター,チェストプロテクター,チェストガード,chest protector
脊椎プロテクター,バックプロテクター,脊椎パッド,背中プロテクター,back protector
ニープロテクター,ニーガード,膝プロテクター,ニーシンガード,ニーブレース,knee guard
エルボープロテクター,エルボーガード,肘プロテクター,elbow guard
ニースライダー,バンクセンサー,knee sliders
エアバッグベスト,airbag vest
電熱ベスト,ヒートベスト,heated vest
ネックウォーマー,neck warmer
バラクラバ,フェイスマスク,目出し帽,balaclava
モトクロスジャージ,ジャージ,jersey
パーカー,フーディー,hoodie
`,
  general: `
ウェア,ウエアー,apparel
電熱,heated
内装,liner
`,
  brand: `
アライ,Arai
ショウエイ,SHOEI,昭栄
OGKカブト,OGK,カブト,KABUTO,オージーケー
AGV
HJC
シンプソン,SIMPSON
ブコ,BUCO
コミネ,KOMINE
RSタイチ,タイチ,アールエスタイチ,RS TAICHI,TAICHI
クシタニ,KUSHITANI
ダイネーゼ,DAINESE
アルパインスターズ,アルパインスター,アルパイン,alpinestars
ヒョウドウ,HYOD
カドヤ,KADOYA
ゴールドウイン,GOLDWIN
イエローコーン,YeLLOW CORN
パワーエイジ,POWERAGE
バンソン,VANSON
ガエルネ,GAERNE
シディ,SIDI
ビーコム,B+COM
セナ,SENA
カルド,Cardo
`,
};
