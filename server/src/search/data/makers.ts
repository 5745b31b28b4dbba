/** name | Japanese name | aliases */
export const MAKERS = `
Honda|ホンダ|本田
Yamaha|ヤマハ|
Suzuki|スズキ|
Kawasaki|カワサキ|
Harley-Davidson|ハーレーダビッドソン|ハーレー,Harley
BMW|BMW|ビーエム,ビーエムダブリュー
Ducati|ドゥカティ|ドカティ,ドカ,ドゥカッティ
Triumph|トライアンフ|
KTM|KTM|
Husqvarna|ハスクバーナ|ハスク
Aprilia|アプリリア|
Moto Guzzi|モトグッツィ|モトグッチ
MV Agusta|MVアグスタ|アグスタ
Vespa|ベスパ|
Royal Enfield|ロイヤルエンフィールド|エンフィールド
Buell|ビューエル|
`;
