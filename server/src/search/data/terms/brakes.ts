/** canonical name, synonyms > broader term */
export const BRAKE_TERMS = {
  part: `
ブレーキ,brake,brakes
ブレーキパッド,ブレーキパット,ディスクパッド,brake pad,brake pads
ブレーキシュー,brake shoe,brake shoes
ブレーキディスク,ディスクローター,ブレーキローター,ブレーキディスクローター,brake disc,brake disk,brake rotor
ブレーキキャリパー,キャリパー,caliper,calipers,calliper
キャリパーサポート,キャリサポ,caliper bracket
マスターシリンダー,ブレーキマスター,マスシリ,master cylinder>ブレーキ
ラジアルマスターシリンダー,ラジアルマスター,ラジアルポンプ,ラジポン
ブレーキホース,ブレーキライン,brake hose,brake line
メッシュホース,ステンメッシュホース,braided hose>ブレーキホース
ブレーキレバー,brake lever
ブレーキペダル,brake pedal
ブレーキワイヤー,ブレーキケーブル,brake cable
ブレーキフルード,ブレーキオイル,ブレーキ液,brake fluid
バンジョー,banjo
トルクロッド,torque rod
フルードタンク,マスタータンク,マスターカップ,fluid reservoir
ABSユニット,ABSモジュレーター,ABS unit
フロントブレーキパッド,フロントパッド,Fパッド
リアブレーキパッド,リアパッド,Rパッド
`,
  general: `
パッド,パット,pad,pads
ローター,rotor,rotors
ディスク,disc,disk
ドラム,drum
シンタード,焼結,sintered
4ポット,4POT,4ポッド,4ピストン
`,
  brand: `
ブレンボ,Brembo
ニッシン,NISSIN,日信
トキコ,TOKICO
サンスター,SUNSTAR
ベスラ,Vesrah
ジクー,ZCOO
メタリカ,METALLICO
スウェッジライン,SWAGE-LINE
グッドリッジ,GOODRIDGE
APレーシング,AP Racing
`,
};
