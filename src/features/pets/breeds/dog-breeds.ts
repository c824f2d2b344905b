/** In the columns that `search.ts` describes. */
export const DOG_BREEDS = `
Mixed|ミックス|Mestizo|Mischling|Croisé|Vira-lata|mutt mongrel cross 雑種 ざっしゅ bâtard SRD
Affenpinscher|アーフェンピンシャー
Afghan Hound|アフガン・ハウンド|Galgo afgano|Afghanischer Windhund|Lévrier afghan|Galgo afegão
Airedale Terrier|エアデール・テリア
Akita|秋田犬|||||あきたいぬ あきたけん
Alaskan Klee Kai|アラスカン・クリー・カイ
Alaskan Malamute|アラスカン・マラミュート|Malamute de Alaska||Malamute de l’Alaska|Malamute do Alasca
American Akita|アメリカン・アキタ|Akita americano|Amerikanischer Akita|Akita américain|Akita americano
American Bulldog|アメリカン・ブルドッグ|Bulldog americano|Amerikanische Bulldogge|Bouledogue américain|Buldogue americano
American Bully|アメリカン・ブリー
American Cocker Spaniel|アメリカン・コッカー・スパニエル|Cocker americano|Amerikanischer Cocker Spaniel|Cocker américain|Cocker americano
American Eskimo Dog|アメリカン・エスキモー・ドッグ|Esquimal americano||Esquimau américain|Esquimó americano
American Foxhound|アメリカン・フォックスハウンド|Foxhound americano||Foxhound américain|Foxhound americano
American Pit Bull Terrier|アメリカン・ピット・ブル・テリア
American Staffordshire Terrier|アメリカン・スタッフォードシャー・テリア|||||Amstaff
Anatolian Shepherd|アナトリアン・シェパード|Pastor de Anatolia|Anatolischer Hirtenhund|Berger d’Anatolie|Pastor da Anatólia|Kangal
Appenzeller Mountain Dog|アッペンツェラー・キャトル・ドッグ|Boyero de Appenzell|Appenzeller Sennenhund|Bouvier appenzellois|Boiadeiro de Appenzell
Australian Cattle Dog|オーストラリアン・キャトル・ドッグ|Boyero australiano||Bouvier australien|Boiadeiro australiano|Blue Heeler
Australian Kelpie|オーストラリアン・ケルピー|Kelpie australiano||Kelpie australien|Kelpie australiano
Australian Shepherd|オーストラリアン・シェパード|Pastor australiano||Berger australien|Pastor australiano|Aussie
Australian Terrier|オーストラリアン・テリア|Terrier australiano||Terrier australien|Terrier australiano
Azawakh|アザワク
Barbet|バルビー
Basenji|バセンジー
Basset Hound|バセット・ハウンド
Beagle|ビーグル
Bearded Collie|ビアデッド・コリー|Collie barbudo
Beauceron|ボースロン|Pastor de Beauce|||Pastor de Beauce
Bedlington Terrier|ベドリントン・テリア
Belgian Groenendael|ベルジアン・グローネンダール|Pastor belga groenendael|Groenendael|Berger belge groenendael|Pastor belga groenendael
Belgian Malinois|ベルジアン・マリノア|Pastor belga malinois|Malinois|Berger belge malinois|Pastor belga malinois
Belgian Tervuren|ベルジアン・タービュレン|Pastor belga tervueren|Tervueren|Berger belge tervueren|Pastor belga tervueren
Bernedoodle|バーニードゥードル
Bernese Mountain Dog|バーニーズ・マウンテン・ドッグ|Boyero de Berna|Berner Sennenhund|Bouvier bernois|Boiadeiro bernês
Bichon Frisé|ビション・フリーゼ|Bichón frisé
Biewer Terrier|ビューワー・テリア
Bloodhound|ブラッドハウンド|Perro de San Huberto|Bluthund|Chien de Saint-Hubert
Boerboel|ボーアボール
Bolognese|ボロニーズ|Bichón boloñés|Bologneser|Bichon bolonais|Bichon bolonhês
Bolonka Zwetna|ボロンカ
Border Collie|ボーダー・コリー
Border Terrier|ボーダー・テリア
Borzoi|ボルゾイ||Barsoi|Barzoï
Boston Terrier|ボストン・テリア
Bouvier des Flandres|ブービエ・デ・フランダース|Boyero de Flandes|||Boiadeiro da Flandres
Boxer|ボクサー|Bóxer
Bracco Italiano|ブラッコ・イタリアーノ|Braco italiano||Braque italien|Braco italiano
Brazilian Terrier|ブラジリアン・テリア|Terrier brasileño|Brasilianischer Terrier|Terrier brésilien|Fox paulistinha
Briard|ブリアード|Pastor de Brie|||Pastor de Brie
Brittany|ブリタニー・スパニエル|Spaniel bretón|Epagneul Breton|Épagneul breton|Spaniel bretão
Brussels Griffon|ブリュッセル・グリフォン|Grifón de Bruselas|Brüsseler Griffon|Griffon bruxellois|Griffon de Bruxelas
Bull Terrier|ブル・テリア
Bullmastiff|ブルマスティフ
Cairn Terrier|ケアーン・テリア
Cane Corso|カネ・コルソ
Cardigan Welsh Corgi|ウェルシュ・コーギー・カーディガン|Corgi galés de Cardigan|Welsh Corgi Cardigan|Welsh corgi cardigan|Welsh corgi cardigan
Catahoula Leopard Dog|カタフーラ・レパード・ドッグ
Catalan Sheepdog|カタロニアン・シープドッグ|Pastor catalán|Katalanischer Schäferhund|Berger catalan|Pastor catalão|Gos d’atura
Caucasian Shepherd|コーカシアン・シェパード|Pastor del Cáucaso|Kaukasischer Owtscharka|Berger du Caucase|Pastor do Cáucaso
Cavalier King Charles Spaniel|キャバリア・キング・チャールズ・スパニエル
Cavapoo|キャバプー
Chesapeake Bay Retriever|チェサピーク・ベイ・レトリーバー
Chihuahua|チワワ
Chinese Crested|チャイニーズ・クレステッド・ドッグ|Crestado chino|Chinesischer Schopfhund|Chien chinois à crête|Cão de crista chinês
Chow Chow|チャウ・チャウ
Clumber Spaniel|クランバー・スパニエル
Cockapoo|コッカプー
Coonhound|クーンハウンド
Coton de Tuléar|コトン・ド・テュレアール
Czechoslovakian Wolfdog|チェコスロバキアン・ウルフドッグ|Perro lobo checoslovaco|Tschechoslowakischer Wolfhund|Chien-loup tchécoslovaque|Cão lobo tchecoslovaco
Dachshund|ダックスフンド|Teckel|Dackel|Teckel||sausage salchicha salsicha
Dalmatian|ダルメシアン|Dálmata|Dalmatiner|Dalmatien|Dálmata
Dobermann|ドーベルマン|Dóberman||||Doberman Pinscher
Dogo Argentino|ドゴ・アルヘンティーノ|||Dogue argentin
Dogue de Bordeaux|ボルドー・マスティフ|Dogo de Burdeos|Bordeauxdogge
Dutch Shepherd|ダッチ・シェパード|Pastor holandés|Holländischer Schäferhund|Berger hollandais|Pastor holandês
English Bulldog|ブルドッグ|Bulldog inglés|Englische Bulldogge|Bulldog anglais|Buldogue inglês
English Cocker Spaniel|イングリッシュ・コッカー・スパニエル|Cocker inglés|Englischer Cocker Spaniel|Cocker anglais|Cocker inglês
English Setter|イングリッシュ・セター|Setter inglés||Setter anglais|Setter inglês
English Springer Spaniel|イングリッシュ・スプリンガー・スパニエル|Springer spaniel inglés||Springer anglais|Springer spaniel inglês
Entlebucher Mountain Dog|エントレブッハー・キャトル・ドッグ|Boyero de Entlebuch|Entlebucher Sennenhund|Bouvier de l’Entlebuch|Boiadeiro de Entlebuch
Estrela Mountain Dog|エストレラ・マウンテン・ドッグ|Perro de la Sierra de la Estrella|Estrela-Berghund|Chien de la Serra da Estrela|Cão da Serra da Estrela
Eurasier|ユーラシア
Fila Brasileiro|フィラ・ブラジレイロ|Fila brasileño
Finnish Lapphund|フィニッシュ・ラップフンド|Perro finlandés de Laponia|Finnischer Lapphund|Chien finnois de Laponie|Lapphund finlandês
Finnish Spitz|フィニッシュ・スピッツ|Spitz finlandés|Finnenspitz|Spitz finlandais|Spitz finlandês
Flat-Coated Retriever|フラットコーテッド・レトリーバー|Retriever de pelo liso||Retriever à poil plat
Fox Terrier|フォックス・テリア
French Bulldog|フレンチ・ブルドッグ|Bulldog francés|Französische Bulldogge|Bouledogue français|Buldogue francês|Frenchie フレブル
German Pinscher|ジャーマン・ピンシャー|Pinscher alemán|Deutscher Pinscher|Pinscher allemand|Pinscher alemão
German Shepherd|ジャーマン・シェパード|Pastor alemán|Deutscher Schäferhund|Berger allemand|Pastor alemão|Alsatian GSD
German Shorthaired Pointer|ジャーマン・ショートヘアード・ポインター|Braco alemán|Deutsch Kurzhaar|Braque allemand|Braco alemão
German Spitz|ジャーマン・スピッツ|Spitz alemán|Deutscher Spitz|Spitz allemand|Spitz alemão
German Wirehaired Pointer|ジャーマン・ワイアーヘアード・ポインター|Braco alemán de pelo duro|Deutsch Drahthaar|Drahthaar|Braco alemão de pelo duro
Giant Schnauzer|ジャイアント・シュナウザー|Schnauzer gigante|Riesenschnauzer|Schnauzer géant|Schnauzer gigante
Golden Retriever|ゴールデン・レトリーバー
Goldendoodle|ゴールデンドゥードル
Gordon Setter|ゴードン・セター|Setter gordon||Setter gordon|Setter gordon
Great Dane|グレート・デーン|Gran danés|Deutsche Dogge|Dogue allemand|Dogue alemão
Great Pyrenees|グレート・ピレニーズ|Montaña de los Pirineos|Pyrenäenberghund|Montagne des Pyrénées|Cão de montanha dos Pirineus|Patou
Greater Swiss Mountain Dog|グレート・スイス・マウンテン・ドッグ|Gran boyero suizo|Großer Schweizer Sennenhund|Grand bouvier suisse|Grande boiadeiro suíço
Greyhound|グレーハウンド|Galgo inglés||Lévrier anglais|Galgo inglês
Havanese|ハバニーズ|Bichón habanero|Havaneser|Bichon havanais|Bichon havanês
Hokkaido|北海道犬|||||ほっかいどういぬ ほっかいどうけん
Hovawart|ホファヴァルト
Ibizan Hound|イビザン・ハウンド|Podenco ibicenco|Podenco Ibicenco|Podenco d’Ibiza|Podengo ibicenco
Icelandic Sheepdog|アイスランド・シープドッグ|Pastor islandés|Islandhund|Berger islandais|Pastor islandês
Irish Setter|アイリッシュ・セター|Setter irlandés||Setter irlandais|Setter irlandês
Irish Terrier|アイリッシュ・テリア|Terrier irlandés||Terrier irlandais|Terrier irlandês
Irish Wolfhound|アイリッシュ・ウルフハウンド|Lobero irlandés|Irischer Wolfshund|Lévrier irlandais|Lébrel irlandês
Italian Greyhound|イタリアン・グレーハウンド|Galgo italiano|Italienisches Windspiel|Petit lévrier italien|Galguinho italiano|イタグレ
Jack Russell Terrier|ジャック・ラッセル・テリア
Japanese Chin|狆|Spaniel japonés|Japan-Chin|Épagneul japonais|Spaniel japonês|ちん
Japanese Spitz|日本スピッツ|Spitz japonés|Japan-Spitz|Spitz japonais|Spitz japonês|にほんすぴっつ
Jindo|珍島犬|||||ちんどけん
Kai Ken|甲斐犬|||||かいけん
Keeshond|キースホンド||Wolfsspitz|Spitz-loup
Kerry Blue Terrier|ケリー・ブルー・テリア
Kishu Ken|紀州犬|||||きしゅういぬ きしゅうけん
Komondor|コモンドール
Kooikerhondje|コーイケルホンディエ
Kuvasz|クーバース
Labradoodle|ラブラドゥードル
Labrador Retriever|ラブラドール・レトリーバー
Lagotto Romagnolo|ラゴット・ロマニョーロ
Lakeland Terrier|レークランド・テリア
Leonberger|レオンベルガー|||Leonberg
Lhasa Apso|ラサ・アプソ|||Lhassa apso
Löwchen|ローシェン|Pequeño perro león||Petit chien lion|Pequeno cão leão
Lurcher|ラーチャー
Maltese|マルチーズ|Bichón maltés|Malteser|Bichon maltais|Maltês
Maltipoo|マルプー
Manchester Terrier|マンチェスター・テリア
Maremma Sheepdog|マレンマ・シープドッグ|Pastor de Maremma|Maremmano|Berger de Maremme|Pastor maremano
Mastiff|マスティフ|Mastín inglés|||Mastim inglês
Miniature American Shepherd|ミニチュア・アメリカン・シェパード|Pastor americano miniatura||Berger américain miniature|Pastor americano miniatura|Mini Aussie
Miniature Dachshund|ミニチュア・ダックスフンド|Teckel miniatura|Zwergdackel|Teckel nain|Dachshund miniatura
Miniature Pinscher|ミニチュア・ピンシャー|Pinscher miniatura|Zwergpinscher|Pinscher nain|Pinscher miniatura|ミニピン
Miniature Poodle|ミニチュア・プードル|Caniche enano|Zwergpudel|Caniche nain|Poodle anão
Miniature Schnauzer|ミニチュア・シュナウザー|Schnauzer miniatura|Zwergschnauzer|Schnauzer nain|Schnauzer miniatura
Mudi|ムーディ
Neapolitan Mastiff|ナポリタン・マスティフ|Mastín napolitano|Mastino Napoletano|Mâtin de Naples|Mastim napolitano
Newfoundland|ニューファンドランド|Terranova|Neufundländer|Terre-neuve|Terra-nova
Norfolk Terrier|ノーフォーク・テリア
Norwegian Elkhound|ノルウェジアン・エルクハウンド|Cazador de alces noruego|Norwegischer Elchhund|Chien d’élan norvégien|Elkhound norueguês
Norwich Terrier|ノーリッチ・テリア
Nova Scotia Duck Tolling Retriever|ノヴァ・スコシア・ダック・トーリング・レトリーバー|Retriever de Nueva Escocia||Retriever de la Nouvelle-Écosse|Retriever da Nova Escócia|Toller
Old English Sheepdog|オールド・イングリッシュ・シープドッグ|Antiguo pastor inglés|Bobtail|Bobtail
Papillon|パピヨン|Papillón||Épagneul papillon
Parson Russell Terrier|パーソン・ラッセル・テリア
Pekingese|ペキニーズ|Pequinés|Pekinese|Pékinois|Pequinês
Pembroke Welsh Corgi|ウェルシュ・コーギー・ペンブローク|Corgi galés de Pembroke|Welsh Corgi Pembroke|Welsh corgi pembroke|Welsh corgi pembroke
Peruvian Hairless Dog|ペルービアン・ヘアレス・ドッグ|Perro sin pelo del Perú|Peruanischer Nackthund|Chien nu du Pérou|Pelado peruano
Petit Basset Griffon Vendéen|プチ・バセット・グリフォン・バンデーン
Pharaoh Hound|ファラオ・ハウンド|Perro del faraón|Pharaonenhund|Chien du pharaon|Cão do faraó
Pointer|イングリッシュ・ポインター
Pomeranian|ポメラニアン|Pomerania|Zwergspitz|Spitz nain|Lulu da Pomerânia
Pomsky|ポンスキー
Poodle|プードル|Caniche|Pudel|Caniche||Standard Poodle
Portuguese Podengo|ポーチュギーズ・ポデンゴ|Podenco portugués|Podengo Português|Podengo portugais|Podengo português
Portuguese Water Dog|ポーチュギーズ・ウォーター・ドッグ|Perro de agua portugués|Portugiesischer Wasserhund|Chien d’eau portugais|Cão de água português
Presa Canario|ドゴ・カナリオ|||Dogue des Canaries|Dogo canário
Pug|パグ|Carlino|Mops|Carlin
Puli|プーリー
Pyrenean Shepherd|ピレニアン・シープドッグ|Pastor de los Pirineos|Berger des Pyrénées|Berger des Pyrénées|Pastor dos Pirineus
Rat Terrier|ラット・テリア
Rhodesian Ridgeback|ローデシアン・リッジバック
Rottweiler|ロットワイラー
Rough Collie|ラフ・コリー|Collie de pelo largo|Langhaarcollie|Colley à poil long|Collie de pelo longo
Saint Bernard|セント・バーナード|San bernardo|Bernhardiner|Saint-bernard|São-bernardo|St Bernard
Saluki|サルーキ
Samoyed|サモエド|Samoyedo|Samojede|Samoyède|Samoieda
Schipperke|スキッパーキ
Schnauzer|スタンダード・シュナウザー
Scottish Deerhound|ディアハウンド|Lebrel escocés|Deerhound|Lévrier écossais|Lébrel escocês
Scottish Terrier|スコティッシュ・テリア|Terrier escocés||Terrier écossais|Terrier escocês|Scottie
Shar Pei|シャー・ペイ
Shetland Sheepdog|シェットランド・シープドッグ|Pastor de Shetland|Sheltie|Berger des Shetland|Pastor de Shetland|シェルティ
Shiba Inu|柴犬|||||しばいぬ しばけん 豆柴 まめしば
Shih Tzu|シー・ズー
Shikoku|四国犬|||||しこくいぬ しこくけん
Siberian Husky|シベリアン・ハスキー|Husky siberiano||Husky de Sibérie|Husky siberiano
Silky Terrier|シルキー・テリア
Soft-Coated Wheaten Terrier|ソフトコーテッド・ウィートン・テリア
Spanish Greyhound|スパニッシュ・グレーハウンド|Galgo español|Galgo Español|Lévrier espagnol|Galgo espanhol
Spanish Mastiff|スパニッシュ・マスティフ|Mastín español|Mastín Español|Mâtin espagnol|Mastim espanhol
Spanish Water Dog|スパニッシュ・ウォーター・ドッグ|Perro de agua español|Spanischer Wasserhund|Chien d’eau espagnol|Cão de água espanhol
Spinone Italiano|スピノーネ・イタリアーノ
Staffordshire Bull Terrier|スタッフォードシャー・ブル・テリア|||||Staffy Staffie
Tibetan Mastiff|チベタン・マスティフ|Mastín tibetano|Tibetdogge|Dogue du Tibet|Mastim tibetano
Tibetan Spaniel|チベタン・スパニエル|Spaniel tibetano|Tibet-Spaniel|Épagneul tibétain|Spaniel tibetano
Tibetan Terrier|チベタン・テリア|Terrier tibetano|Tibet-Terrier|Terrier tibétain|Terrier tibetano
Toy Poodle|トイ・プードル|Caniche toy|Toypudel|Caniche toy|Poodle toy
Vizsla|ビズラ|Braco húngaro|Magyar Vizsla|Braque hongrois|Braco húngaro
Weimaraner|ワイマラナー|Braco de Weimar||Braque de Weimar
Welsh Terrier|ウェルシュ・テリア|Terrier galés
West Highland White Terrier|ウエスト・ハイランド・ホワイト・テリア|||||Westie ウエスティ
Whippet|ウィペット
White Swiss Shepherd|ホワイト・スイス・シェパード|Pastor blanco suizo|Weißer Schweizer Schäferhund|Berger blanc suisse|Pastor branco suíço
Xoloitzcuintli|メキシカン・ヘアレス・ドッグ|Xoloitzcuintle|Mexikanischer Nackthund|Chien nu du Mexique|Pelado mexicano
Yorkshire Terrier|ヨークシャー・テリア|||||Yorkie ヨーキー
`;
