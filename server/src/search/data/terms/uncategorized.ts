/** canonical name, synonyms > broader term */
export const UNCATEGORIZED_TERMS = {
  general: `
純正,ノーマル,OEM,genuine,stock
社外,アフターマーケット,aftermarket
汎用,ユニバーサル,universal
新品,brand new
未使用,unused
中古,used
ジャンク,junk
当時物,当時もの,当時モノ
車検対応,車検OK,road legal
フロント,front
リア,rear
テール,tail
サイド,side
左右,left and right
セット,set
キット,kit
アッセンブリー,アッシー,ASSY,assembly
カバー,cover,covers
ガード,guard
ステー,ステイ,ブラケット,bracket
ホルダー,holder
キャップ,cap
ケース,case
ボックス,box
スタンド,stand
ホース,hose
ワイヤー,ケーブル,wire,cable
パイプ,pipe
スプリング,バネ,spring,springs
ベアリング,bearing,bearings
シール,seal,seals
ボルト,bolt,bolts
ナット,nut,nuts
ネジ,ねじ,ビス,screw,screws
ワッシャー,washer,washers
スペーサー,spacer
アダプター,adapter
クランプ,clamp
ペダル,pedal
ギア,gear
キー,鍵,カギ,key
バー,bar
ロック,lock
インナー,inner
インチ,inch
ショート,short
ロング,long
ワイド,wide
カスタム,custom
レーシング,racing
ツーリング,touring
オフロード,off-road
ライディング,riding
スクーター,scooter
ラジアル,radial
メッシュ,mesh
防水,ウォータープルーフ,waterproof
冬用,ウインター,winter
夏用,サマー,summer
チタン,チタニウム,titanium
カーボン,CFRP,carbon
ステンレス,ステン,SUS,stainless
アルミ,アルミニウム,aluminium,aluminum
スチール,steel
マグネシウム,magnesium
レザー,革,leather
メッキ,クローム,chrome
ビレット,削り出し,billet
鍛造,forged
ブラック,黒,black
ホワイト,白,white
レッド,赤,red
ブルー,青,blue
グリーン,緑,green
イエロー,黄色,yellow
オレンジ,orange
シルバー,銀色,silver
ゴールド,金色,gold
スモーク,smoke,tinted
クリア,透明,clear
錆,サビ,さび,rust
傷,キズ,きず,scratch
凹み,ヘコミ,へこみ,dent
2ストローク,2スト,2サイクル,two-stroke
4ストローク,4スト,4サイクル,four-stroke
イタリア,Italy
オーストリア,Austria
インテリア,interior
サービス,service
カーブ,curve
ブロック,block
スライド,slide
メットイン,underseat storage
`,
  brand: `
デイトナ,DAYTONA
キジマ,KIJIMA
キタコ,KITACO
SP武川,武川,タケガワ,スペシャルパーツ武川,TAKEGAWA
ポッシュ,POSH
アクティブ,ACTIVE
ビート,BEET
オーバーレーシング,OVER Racing
ストライカー,STRIKER
SP忠男,忠男,SP TADAO
ワイズギア,Y'S GEAR
エンデュランス,ENDURANCE
無限,MUGEN
HRC
ナンカイ,南海部品,NANKAI
ラフアンドロード,ラフ&ロード,ラフロ,ROUGH&ROAD
Gクラフト,ジークラフト,G-Craft
シフトアップ,SHIFT UP
ケイファクトリー,K-FACTORY
`,
};
