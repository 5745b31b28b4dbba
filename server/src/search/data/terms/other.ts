/** canonical name, synonyms > broader term */
export const OTHER_TERMS = {
  part: `
サービスマニュアル,整備書,整備マニュアル,service manual,workshop manual
パーツリスト,パーツカタログ,parts list,parts catalogue
バイクカバー,車体カバー,ボディカバー,motorcycle cover,bike cover
ディスクロック,disc lock
チェーンロック,chain lock
U字ロック,Uロック,U-lock
ワイヤーロック,ケーブルロック,cable lock
ヘルメットホルダー,ヘルメットロック,メットホルダー,helmet lock
スマホホルダー,スマートフォンホルダー,スマホマウント,携帯ホルダー,phone mount,phone holder
ドリンクホルダー,cup holder
タンクバッグ,タンクバック,tank bag
シートバッグ,シートバック,テールバッグ,リアバッグ,seat bag,tail bag
サイドバッグ,サイドバック,サドルバッグ,サドルバック,saddlebag,saddlebags
ツーリングネット,荷掛けネット,cargo net
タイダウン,タイダウンベルト,ラッシングベルト,tie-down
ラダーレール,アルミラダー,loading ramp
携行缶,ガソリン携行缶,fuel can
エンジンオイル,engine oil
フォークオイル,fork oil
チェーンルブ,チェーンオイル,chain lube
チェーンクリーナー,chain cleaner
パーツクリーナー,ブレーキクリーナー,parts cleaner
クーラント,冷却水,LLC,coolant
キーホルダー,キーリング,keyring
`,
  general: `
ステッカー,デカール,sticker,stickers,decal,decals
取扱説明書,取説,オーナーズマニュアル,owner's manual
カタログ,catalogue,brochure
バッグ,カバン,鞄,bag,bags
オイル,oil
`,
  brand: `
タナックス,TANAX
モトフィズ,MOTOFIZZ
ヘンリービギンズ,HenlyBegins
デグナー,DEGNER
ワコーズ,WAKO'S
モチュール,MOTUL
クアッドロック,QUAD LOCK
ラムマウント,RAM MOUNT
`,
};
