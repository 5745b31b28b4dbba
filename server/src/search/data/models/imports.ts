/** By maker: name | kana name | aliases | model codes */
export const IMPORTED_MODELS = {
  'Harley-Davidson': `
Sportster 883|スポーツスター883|XL883,XL883L,XL883R,XLH883,パパサン,スポーツスター,Sportster,スポスタ|
Sportster 1200|スポーツスター1200|XL1200,XL1200C,XL1200S,XL1200R,XL1200L,スポーツスター,Sportster,スポスタ|
Iron 883|アイアン883|スポーツスター,Sportster,スポスタ|XL883N
Forty-Eight|フォーティーエイト|スポーツスター,Sportster,スポスタ|XL1200X
Sportster S|スポーツスターS||RH1250S:2021-
Low Rider|ローライダー|ダイナローライダー,ダイナ,Dyna|FXDL FXLR
Low Rider S|ローライダーS||FXDLS:2016-2017 FXLRS:2020-
Street Bob|ストリートボブ|ダイナ,Dyna,ソフテイル,Softail|FXDB FXBB FXBBS
Super Glide|スーパーグライド|ダイナ,Dyna|FXD
Wide Glide|ワイドグライド|ダイナ,Dyna|FXDWG
Fat Bob|ファットボブ||FXDF FXFB FXFBS
Fat Boy|ファットボーイ|ソフテイル,Softail|FLSTF:1990-2017 FLFB FLFBS
Breakout|ブレイクアウト|ソフテイル,Softail|FXSB:2013-2017 FXBR FXBRS
Heritage Classic|ヘリテイジクラシック|ヘリテイジソフテイル,ソフテイル,Softail|FLSTC FLHC FLHCS
Road King|ロードキング||FLHR
Street Glide|ストリートグライド|ストグラ|FLHX FLHXS
Road Glide|ロードグライド||FLTR FLTRX FLTRXS
Electra Glide|エレクトラグライド|ウルトラクラシック|FLHT FLHTC FLHTCU
`,
  BMW: `
R1200GS|||
R1250GS|||
R1300GS|||
R1200RT|||
R1250RT|||
R1200R|||
R nineT|アールナインティ|R9T,ナインティ|
R100RS|||
S1000RR|||K46:2009-2018 K67:2019-
S1000R|||
S1000XR|||
F800GS|||
F900XR|||
G310R|||
G310GS|||
K1600GT||K1600GTL|
`,
  Ducati: `
Monster 400|モンスター400|M400|
Monster 696|モンスター696|M696|
Monster 796|モンスター796|M796|
Monster 821|モンスター821|M821|
Monster 900|モンスター900|M900|
Monster 1100|モンスター1100|M1100,モンスター1100EVO|
Monster 1200|モンスター1200|M1200,モンスター1200S|
Panigale V4|パニガーレV4|パニガーレV4S,Panigale V4S,パニガーレ,Panigale|
Panigale V2|パニガーレV2|パニガーレ,Panigale|
899 Panigale|899パニガーレ|パニガーレ899,パニガーレ,Panigale|
1199 Panigale|1199パニガーレ|パニガーレ1199,パニガーレ,Panigale|
1299 Panigale|1299パニガーレ|パニガーレ1299,パニガーレ,Panigale|
Streetfighter V4|ストリートファイターV4|ストリートファイターV4S|
Scrambler 800|スクランブラー800|スクランブラーアイコン|
Diavel|ディアベル||
Multistrada|ムルティストラーダ|ムルティ,ムルティストラーダ1200|
Hypermotard|ハイパーモタード||
`,
  Triumph: `
Bonneville T100|ボンネビルT100|ボンネビル,Bonneville|
Bonneville T120|ボンネビルT120|ボンネビル,Bonneville|
Street Twin|ストリートツイン||
Speed Twin|スピードツイン||
Thruxton|スラクストン|スラクストン900,スラクストン1200|
Street Triple|ストリートトリプル|ストトリ|
Speed Triple|スピードトリプル|スピトリ|
Daytona 675|デイトナ675|デイトナ675R|
Trident 660|トライデント660||
Tiger 800|タイガー800||
Tiger 900|タイガー900||
Speed 400|スピード400||
`,
  KTM: `
125 DUKE|125デューク|DUKE125,デューク125,デューク,DUKE|
250 DUKE|250デューク|DUKE250,デューク250,デューク,DUKE|
390 DUKE|390デューク|DUKE390,デューク390,デューク,DUKE|
690 DUKE|690デューク|DUKE690,デューク690,デューク,DUKE|
790 DUKE|790デューク|DUKE790,デューク790,デューク,DUKE|
1290 SUPER DUKE R|1290スーパーデュークR|1290スーパーデューク|
RC 390|||
250 EXC||250EXC-F|
`,
  Husqvarna: `
Svartpilen 401|スヴァルトピレン401|スヴァルトピレン|
Svartpilen 250|スヴァルトピレン250|スヴァルトピレン|
Vitpilen 401|ヴィットピレン401||
`,
  Aprilia: `
RSV4|||
RS 660|||
RS4 125|||
Tuono V4|トゥオーノV4||
`,
  'Moto Guzzi': `
V7||V7ストーン,V7レーサー|
V85 TT|||
`,
  'MV Agusta': `
Brutale|ブルターレ|ブルターレ800|
`,
  Vespa: `
Primavera|プリマベーラ|プリマベーラ125,プリマベーラ150|
PX200||PX200E|
LX125|||
`,
  'Royal Enfield': `
Classic 350|クラシック350||
Meteor 350|メテオ350||
Hunter 350|ハンター350||
Himalayan|ヒマラヤン||
INT650|||
`,
  Buell: `
XB12S|||
XB9S|||
`,
};
