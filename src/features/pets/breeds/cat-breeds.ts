/** In the columns that `search.ts` describes. */
export const CAT_BREEDS = `
Mixed|ミックス|Mestizo|Mischling|Croisé|Vira-lata|moggy cross 雑種 ざっしゅ gouttière SRD
Abyssinian|アビシニアン|Abisinio|Abessinier|Abyssin|Abissínio
American Bobtail|アメリカンボブテイル|Bobtail americano||Bobtail américain|Bobtail americano
American Curl|アメリカンカール|Curl americano
American Shorthair|アメリカンショートヘア|Americano de pelo corto|||Pelo curto americano|アメショ
American Wirehair|アメリカンワイヤーヘア|Americano de pelo duro
Balinese|バリニーズ|Balinés||Balinais|Balinês
Bengal|ベンガル|Bengalí
Birman|バーマン|Sagrado de Birmania|Heilige Birma|Sacré de Birmanie|Sagrado da Birmânia
Bombay|ボンベイ||||Bombaim
Brazilian Shorthair|ブラジリアンショートヘア|Brasileño de pelo corto|Brasilianisch Kurzhaar||Pelo curto brasileiro
British Longhair|ブリティッシュロングヘア|Británico de pelo largo|Britisch Langhaar
British Shorthair|ブリティッシュショートヘア|Británico de pelo corto|Britisch Kurzhaar||Pelo curto inglês|BKH ブリショ
Burmese|バーミーズ|Burmés|Burma||Burmês
Burmilla|バーミラ
Chartreux|シャルトリュー|Cartujo|Kartäuser
Chausie|チャウシー
Cornish Rex|コーニッシュレックス
Devon Rex|デボンレックス
Domestic Longhair|雑種（長毛）|Doméstico de pelo largo|Hauskatze (Langhaar)|Chat de maison à poil long|Doméstico de pelo longo|ざっしゅ
Domestic Shorthair|雑種（短毛）|Doméstico de pelo corto|Hauskatze (Kurzhaar)|Chat de maison à poil court|Doméstico de pelo curto|ざっしゅ 日本猫
Donskoy|ドンスコイ||Don Sphynx
Egyptian Mau|エジプシャンマウ|Mau egipcio|Ägyptische Mau|Mau égyptien|Mau egípcio
European Shorthair|ヨーロピアンショートヘア|Común europeo|Europäisch Kurzhaar|Européen|Pelo curto europeu|EKH
Exotic Shorthair|エキゾチックショートヘア|Exótico|Exotisch Kurzhaar||Exótico
Havana Brown|ハバナブラウン|Habana
Himalayan|ヒマラヤン|Himalayo|Colourpoint|Himalayen|Himalaio
Japanese Bobtail|ジャパニーズボブテイル|Bobtail japonés||Bobtail japonais|Bobtail japonês
Khao Manee|カオマニー
Korat|コラット
Kurilian Bobtail|クリリアンボブテイル|Bobtail de las Kuriles|Kurilen-Bobtail|Bobtail des Kouriles
LaPerm|ラパーマ
Lykoi|ライコイ
Maine Coon|メインクーン
Manx|マンクス
Minuet|ミヌエット
Munchkin|マンチカン
Nebelung|ネベロング
Neva Masquerade|ネヴァマスカレード
Norwegian Forest Cat|ノルウェージャンフォレストキャット|Bosque de Noruega|Norwegische Waldkatze|Norvégien|Norueguês da floresta
Ocicat|オシキャット
Oriental Shorthair|オリエンタルショートヘア|Oriental|Orientalisch Kurzhaar|Oriental|Oriental
Persian|ペルシャ|Persa|Perser|Persan|Persa|Chinchilla チンチラ
Peterbald|ピーターボールド
Pixie-bob|ピクシーボブ
Ragamuffin|ラガマフィン
Ragdoll|ラグドール
Russian Blue|ロシアンブルー|Azul ruso|Russisch Blau|Bleu russe|Azul russo
Savannah|サバンナ
Scottish Fold|スコティッシュフォールド
Scottish Straight|スコティッシュストレート
Selkirk Rex|セルカークレックス
Siamese|シャム|Siamés|Siam|Siamois|Siamês
Siberian|サイベリアン|Siberiano|Sibirische Katze|Sibérien|Siberiano
Singapura|シンガプーラ
Snowshoe|スノーシュー
Somali|ソマリ|Somalí
Sphynx|スフィンクス|Esfinge||||Sphinx
Thai|タイ|Tailandés||Thaï
Tonkinese|トンキニーズ|Tonkinés|Tonkanese|Tonkinois|Tonquinês
Toyger|トイガー
Turkish Angora|ターキッシュアンゴラ|Angora turco|Türkisch Angora|Angora turc|Angorá turco
Turkish Van|ターキッシュバン|Van turco|Türkisch Van|Turc de Van|Van turco
`;
