id: prague
name: Prague
nameKo: 프라하
localName: Praha
country: CZ
area: central
lat: 50.0875
lng: 14.4213
timezone: Europe/Prague
rank: 5
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [history, romance, nightlife, art]
scene: river-city
palette: sunset
description:
  en: Red roofs and spires line the Vltava. Cross Charles Bridge at dawn, then return for the floodlit castle.
  ko: 블타바강을 따라 붉은 지붕과 첨탑이 이어져요. 카를교는 새벽에, 프라하성은 밤에 가장 예뻐요.
activities:
  - {en: Charles Bridge, ko: 카를교}
  - {en: Prague Castle, ko: 프라하성}
  - {en: Czech beer, ko: 체코 맥주}
nearby:
  - {name: Kutná Hora, nameKo: 쿠트나호라, lat: 49.9484, lng: 15.2682, travelMinutes: 55}
  - {name: Karlovy Vary, nameKo: 카를로비바리, lat: 50.2251, lng: 12.8823, travelMinutes: 130}
  - {name: Karlštejn Castle, nameKo: 카를슈테인성, lat: 49.9395, lng: 14.1879, travelMinutes: 45}
passInfo:
  mainStation: Praha hlavní nádraží
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on most České dráhy trains; RegioJet requires one.
    ko: 체코 철도는 대부분 예약이 선택이고 레지오젯은 예약이 필요해요.
places:
  - id: charles-bridge
    name: Charles Bridge
    nameKo: 카를교
    localName: Karlův most
    kind: landmark
    lat: 50.08639
    lng: 14.41194
    visitMinutes: 45
    description: {en: "Thirty statues; come at dawn to have it alone", ko: "성상 30개가 늘어선 다리, 새벽이 한적해요"}
  - id: prague-castle
    name: Prague Castle
    nameKo: 프라하성
    localName: Pražský hrad
    kind: castle
    lat: 50.09
    lng: 14.4
    visitMinutes: 150
    description: {en: "A hilltop of palaces; guards change at noon", ko: "정오에 근위병 교대식이 열리는 성"}
  - id: old-town-square
    name: Old Town Square
    nameKo: 구시가 광장
    localName: Staroměstské náměstí
    kind: square
    lat: 50.0875
    lng: 14.42139
    visitMinutes: 45
    description: {en: "Gothic and baroque fronts around Jan Hus", ko: "얀 후스 동상을 둘러싼 프라하의 중심"}
  - id: astronomical-clock
    name: Astronomical Clock
    nameKo: 천문 시계
    localName: Pražský orloj
    kind: landmark
    lat: 50.08699
    lng: 14.4207
    visitMinutes: 30
    description: {en: "The apostles parade on the hour", ko: "매시 정각에 12사도 인형이 나와요"}
  - id: st-vitus-cathedral
    name: St Vitus Cathedral
    nameKo: 성 비투스 대성당
    localName: Katedrála svatého Víta
    kind: church
    lat: 50.09083
    lng: 14.40056
    visitMinutes: 60
    description: {en: "Look for Mucha's stained-glass window", ko: "무하의 스테인드글라스를 찾아보세요"}
  - id: golden-lane
    name: Golden Lane
    nameKo: 황금 소로
    localName: Zlatá ulička
    kind: district
    lat: 50.09204
    lng: 14.40418
    visitMinutes: 30
    description: {en: "Tiny cottages; Kafka wrote at number 22", ko: "카프카가 글을 쓴 22번지가 있는 골목"}
  - id: old-town-bridge-tower
    name: Old Town Bridge Tower
    nameKo: 구시가 교탑
    localName: Staroměstská mostecká věž
    kind: viewpoint
    lat: 50.08629
    lng: 14.41366
    visitMinutes: 30
    description: {en: "The classic view along the bridge to the castle", ko: "카를교와 프라하성을 한 장에 담는 곳"}
  - id: strahov-monastery
    name: Strahov Monastery
    nameKo: 스트라호프 수도원
    localName: Strahovský klášter
    kind: church
    lat: 50.08596
    lng: 14.38928
    visitMinutes: 60
    description: {en: "Two frescoed library halls above the city", ko: "천장화가 화려한 두 개의 도서관"}
  - id: wenceslas-square
    name: Wenceslas Square
    nameKo: 바츨라프 광장
    localName: Václavské náměstí
    kind: square
    lat: 50.08231
    lng: 14.42614
    visitMinutes: 30
    description: {en: "The boulevard of the Velvet Revolution", ko: "프라하의 봄과 벨벳 혁명의 무대"}
  - id: petrin-lookout-tower
    name: Petřín Lookout Tower
    nameKo: 페트르진 전망대
    localName: Petřínská rozhledna
    kind: viewpoint
    lat: 50.08354
    lng: 14.39505
    visitMinutes: 75
    description: {en: "299 steps up a small Eiffel Tower", ko: "작은 에펠탑, 299계단 위의 전망"}
  - id: tyn-church
    name: Týn Church
    nameKo: 틴 성당
    localName: Týnský chrám
    kind: church
    lat: 50.08771
    lng: 14.4227
    visitMinutes: 20
    closedOn: [mon]
    description: {en: "Twin black spires over Old Town Square", ko: "광장 위로 솟은 검은 쌍둥이 첨탑"}
  - id: lennon-wall
    name: Lennon Wall
    nameKo: 존 레논 벽
    localName: Lennonova zeď
    kind: landmark
    lat: 50.08624
    lng: 14.40682
    visitMinutes: 15
    description: {en: "Protest graffiti, repainted since 1980", ko: "자유를 외친 낙서가 겹겹이 쌓인 벽"}
  - id: vysehrad
    name: Vyšehrad
    nameKo: 비셰흐라드
    kind: park
    lat: 50.06443
    lng: 14.41764
    visitMinutes: 90
    description: {en: "Quiet ramparts and Dvořák's grave", ko: "드보르자크가 잠든 한적한 언덕 요새"}
  - id: letna-park
    name: Letná Park
    nameKo: 레트나 공원
    localName: Letenské sady
    kind: park
    lat: 50.09374
    lng: 14.41253
    visitMinutes: 60
    description: {en: "The bridges line up from its terrace", ko: "블타바강 다리들이 겹쳐 보이는 언덕"}
  - id: klementinum
    name: Klementinum
    nameKo: 클레멘티눔
    kind: landmark
    lat: 50.08667
    lng: 14.41639
    visitMinutes: 60
    bookAhead: true
    description: {en: "Baroque library and tower, by tour only", ko: "투어로만 보는 바로크 도서관과 천문탑"}
  - id: st-nicholas-church
    name: St Nicholas Church
    nameKo: 성 미쿨라셰 성당
    localName: Kostel svatého Mikuláše
    kind: church
    lat: 50.08778
    lng: 14.40361
    visitMinutes: 30
    description: {en: "High baroque, with an organ Mozart played", ko: "모차르트가 오르간을 친 바로크 성당"}
  - id: powder-tower
    name: Powder Tower
    nameKo: 화약탑
    localName: Prašná brána
    kind: landmark
    lat: 50.08722
    lng: 14.42778
    visitMinutes: 20
    description: {en: "The Gothic gate where coronations set out", ko: "대관식 행렬이 출발하던 고딕 성문"}
  - id: municipal-house
    name: Municipal House
    nameKo: 시민 회관
    localName: Obecní dům
    kind: theatre
    lat: 50.08762
    lng: 14.42824
    visitMinutes: 60
    description: {en: "Art Nouveau halls decorated by Mucha", ko: "무하가 꾸민 아르누보 공연장"}
  - id: dancing-house
    name: Dancing House
    nameKo: 댄싱 하우스
    localName: Tančící dům
    kind: landmark
    lat: 50.07556
    lng: 14.41417
    visitMinutes: 30
    description: {en: "Gehry's swaying corner, with a roof bar", ko: "춤추는 남녀를 닮은 프랭크 게리의 건물"}
  - id: national-museum
    name: National Museum
    nameKo: 국립 박물관
    localName: Národní muzeum
    kind: museum
    lat: 50.07984
    lng: 14.43042
    visitMinutes: 90
    description: {en: "A marble staircase and a dome to climb", ko: "대리석 계단과 돔 전망대가 볼거리"}
  - id: old-jewish-cemetery
    name: Old Jewish Cemetery
    nameKo: 구 유대인 묘지
    localName: Starý židovský hřbitov
    kind: landmark
    lat: 50.08972
    lng: 14.41722
    visitMinutes: 45
    closedOn: [sat]
    description: {en: "12,000 gravestones, layer upon layer", ko: "묘비 1만 2천 개가 겹겹이 선 묘지"}
  - id: spanish-synagogue
    name: Spanish Synagogue
    nameKo: 스페인 시나고그
    localName: Španělská synagoga
    kind: church
    lat: 50.09036
    lng: 14.42083
    visitMinutes: 30
    closedOn: [sat]
    description: {en: "Gilded Moorish patterns on every surface", ko: "금빛 무어 문양으로 가득한 회당"}
  - id: kampa-island
    name: Kampa Island
    nameKo: 캄파섬
    kind: park
    lat: 50.08722
    lng: 14.40861
    visitMinutes: 45
    description: {en: "A mill stream, lawns and giant bronze babies", ko: "물레방아와 잔디밭이 있는 강변 섬"}
  - id: wallenstein-garden
    name: Wallenstein Garden
    nameKo: 발트슈타인 정원
    localName: Valdštejnská zahrada
    kind: park
    lat: 50.09
    lng: 14.40667
    visitMinutes: 40
    description: {en: "Peacocks and a grotto wall; shut in winter", ko: "공작이 거니는 정원, 겨울엔 닫아요"}
  - id: mucha-museum
    name: Mucha Museum
    nameKo: 무하 박물관
    kind: gallery
    lat: 50.08436
    lng: 14.42758
    visitMinutes: 60
    description: {en: "The posters that defined Art Nouveau", ko: "아르누보 거장 무하의 포스터 원작"}
  - id: national-theatre
    name: National Theatre
    nameKo: 국립 극장
    kind: theatre
    lat: 50.081
    lng: 14.4135
    visitMinutes: 150
    bookAhead: true
    description: {en: "Opera and ballet under a golden crown", ko: "황금 지붕 아래에서 보는 오페라와 발레"}
  - id: rudolfinum
    name: Rudolfinum
    nameKo: 루돌피눔
    kind: theatre
    lat: 50.09
    lng: 14.4156
    visitMinutes: 120
    bookAhead: true
    description: {en: "Riverside home of the Czech Philharmonic", ko: "체코 필하모닉의 강변 콘서트홀"}
  - id: nerudova-street
    name: Nerudova Street
    nameKo: 네루도바 거리
    kind: district
    lat: 50.0885
    lng: 14.3995
    visitMinutes: 30
    description: {en: "Old house signs line the climb to the castle", ko: "옛 문패를 보며 성으로 오르는 길"}
  - id: loreta
    name: Loreta
    nameKo: 로레타 성당
    kind: church
    lat: 50.08944
    lng: 14.39194
    visitMinutes: 45
    description: {en: "A carillon and a diamond monstrance", ko: "27개 종소리와 다이아몬드 성체 현시대"}
  - id: infant-jesus-of-prague
    name: Infant Jesus of Prague
    nameKo: 아기 예수 성당
    kind: church
    lat: 50.08556
    lng: 14.40333
    visitMinutes: 30
    description: {en: "A pilgrim statue with a royal wardrobe", ko: "순례자가 찾는 프라하의 아기 예수상"}
  - id: franz-kafka-museum
    name: Franz Kafka Museum
    nameKo: 카프카 박물관
    kind: museum
    lat: 50.08806
    lng: 14.41056
    visitMinutes: 60
    description: {en: "Letters and drafts in dark, uneasy rooms", ko: "어두운 전시실에서 읽는 카프카의 편지"}
  - id: head-of-franz-kafka
    name: Head of Franz Kafka
    nameKo: 카프카 두상
    kind: landmark
    lat: 50.08167
    lng: 14.42083
    visitMinutes: 15
    description: {en: "42 mirrored layers that keep turning", ko: "42개 층이 돌아가는 은빛 조형물"}
  - id: estates-theatre
    name: Estates Theatre
    nameKo: 에스타테스 극장
    kind: theatre
    lat: 50.08611
    lng: 14.42389
    visitMinutes: 150
    bookAhead: true
    description: {en: "Mozart premiered Don Giovanni here", ko: "돈 조반니가 초연된 극장"}
  - id: old-new-synagogue
    name: Old-New Synagogue
    nameKo: 신구 시나고그
    kind: church
    lat: 50.09
    lng: 14.41861
    visitMinutes: 20
    closedOn: [sat]
    description: {en: "In use since about 1270; home of the Golem", ko: "골렘 전설이 깃든 13세기 회당"}
  - id: st-georges-basilica
    name: St George's Basilica
    nameKo: 성 이르지 성당
    kind: church
    lat: 50.09111
    lng: 14.40222
    visitMinutes: 20
    description: {en: "Bare Romanesque behind a red facade", ko: "붉은 정면 뒤의 로마네스크 성당"}
  - id: lobkowicz-palace
    name: Lobkowicz Palace
    nameKo: 로브코비츠 궁전
    kind: gallery
    lat: 50.09172
    lng: 14.40479
    visitMinutes: 90
    description: {en: "Bruegel, and scores marked by Beethoven", ko: "브뤼헐 그림과 베토벤의 악보"}
  - id: vrtba-garden
    name: Vrtba Garden
    nameKo: 브르트바 정원
    kind: park
    lat: 50.0866
    lng: 14.4025
    visitMinutes: 30
    description: {en: "Hidden baroque terraces; shut in winter", ko: "숨은 바로크 계단 정원, 겨울엔 닫아요"}
  - id: riegrovy-sady
    name: Riegrovy Sady
    nameKo: 리에그로비 공원
    kind: park
    lat: 50.08018
    lng: 14.44124
    visitMinutes: 60
    description: {en: "The lawn where locals watch the sunset", ko: "현지인이 노을을 보러 오는 잔디 언덕"}
  - id: trade-fair-palace
    name: Trade Fair Palace
    nameKo: 벨레트르주니 궁전
    kind: gallery
    lat: 50.10111
    lng: 14.4325
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Klimt, Picasso and Czech modern art", ko: "클림트와 피카소가 있는 국립 미술관"}
  - id: zizkov-television-tower
    name: Žižkov Television Tower
    nameKo: 지슈코프 TV 타워
    kind: viewpoint
    lat: 50.08083
    lng: 14.45139
    visitMinutes: 45
    description: {en: "Bronze babies crawl up the concrete", ko: "아기 조각이 기어오르는 전망 타워"}
  - id: museum-of-communism
    name: Museum of Communism
    nameKo: 공산주의 박물관
    kind: museum
    lat: 50.08785
    lng: 14.43001
    visitMinutes: 75
    description: {en: "Daily life behind the Iron Curtain", ko: "철의 장막 시절의 일상을 보여 줘요"}
  - id: jerusalem-synagogue
    name: Jerusalem Synagogue
    nameKo: 예루살렘 시나고그
    kind: church
    lat: 50.08472
    lng: 14.43167
    visitMinutes: 20
    closedOn: [sat]
    description: {en: "Striped Moorish front, Art Nouveau inside", ko: "줄무늬 외관이 화려한 회당"}
  - id: prague-zoo
    name: Prague Zoo
    nameKo: 프라하 동물원
    kind: amusement
    lat: 50.11694
    lng: 14.40611
    visitMinutes: 210
    description: {en: "A hillside zoo with its own chairlift", ko: "리프트를 타고 도는 언덕 위 동물원"}
  - id: karlstejn-castle
    name: Karlštejn Castle
    nameKo: 카를슈테인성
    kind: castle
    lat: 49.93955
    lng: 14.18793
    visitMinutes: 240
    closedOn: [mon]
    isExcursion: true
    description: {en: "Charles IV's vault for the crown jewels", ko: "카를 4세가 왕관을 보관하던 성"}
  - id: lokal-dlouhaaa
    name: Lokál Dlouhááá
    nameKo: 로칼
    kind: restaurant
    lat: 50.09064
    lng: 14.42582
    visitMinutes: 75
    description: {en: "Tank-fresh Pilsner and home cooking", ko: "탱크 필스너와 체코 가정식"}
  - id: cafe-louvre
    name: Café Louvre
    nameKo: 카페 루브르
    kind: cafe
    lat: 50.082
    lng: 14.41875
    visitMinutes: 45
    description: {en: "Kafka and Einstein were regulars", ko: "카프카와 아인슈타인의 단골 카페"}
  - id: kantyna
    name: Kantýna
    nameKo: 칸티나
    kind: restaurant
    lat: 50.08336
    lng: 14.4265
    visitMinutes: 75
    description: {en: "Choose your meat at the butcher's counter", ko: "정육 코너에서 고기를 골라 먹어요"}
  - id: u-fleku
    name: U Fleků
    nameKo: 우 플레쿠
    kind: bar
    lat: 50.07884
    lng: 14.41696
    visitMinutes: 60
    description: {en: "Dark lager, brewed on the spot since 1499", ko: "1499년부터 빚어 온 흑맥주"}
  - id: cafe-imperial
    name: Café Imperial
    nameKo: 카페 임페리얼
    kind: restaurant
    lat: 50.08982
    lng: 14.43265
    visitMinutes: 75
    bookAhead: true
    description: {en: "Czech classics among ceramic-tiled walls", ko: "도자기 타일 홀에서 먹는 체코 요리"}
  - id: cafe-savoy
    name: Café Savoy
    nameKo: 카페 사보이
    kind: cafe
    lat: 50.08093
    lng: 14.40722
    visitMinutes: 60
    description: {en: "Big breakfasts under a painted ceiling", ko: "화려한 천장 아래에서 즐기는 브런치"}
  - id: strahov-monastery-brewery
    name: Strahov Monastery Brewery
    nameKo: 스트라호프 수도원 양조장
    kind: bar
    lat: 50.08686
    lng: 14.38846
    visitMinutes: 60
    description: {en: "St Norbert beer and ribs near the castle", ko: "수도원 맥주에 곁들이는 립"}
  - id: u-zlateho-tygra
    name: U Zlatého Tygra
    nameKo: 우 즐라테호 티그라
    kind: bar
    lat: 50.08581
    lng: 14.41805
    visitMinutes: 60
    description: {en: "The pub where Havel took Clinton", ko: "하벨이 클린턴을 데려간 선술집"}
  - id: nase-maso
    name: Naše Maso
    nameKo: 나셰 마소
    kind: restaurant
    lat: 50.09093
    lng: 14.4269
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "A butcher's shop that grills burgers", ko: "정육점에서 바로 구워 주는 버거"}
  - id: cafe-slavia
    name: Café Slavia
    nameKo: 카페 슬라비아
    kind: cafe
    lat: 50.08154
    lng: 14.41364
    visitMinutes: 45
    description: {en: "Window seats face the river and castle", ko: "창가에서 강과 성이 보이는 카페"}
  - id: kavarna-obecni-dum
    name: Kavárna Obecní dům
    nameKo: 시민 회관 카페
    kind: cafe
    lat: 50.08755
    lng: 14.42821
    visitMinutes: 45
    description: {en: "Cake trolleys under Art Nouveau chandeliers", ko: "아르누보 샹들리에 아래의 케이크"}
  - id: grand-cafe-orient
    name: Grand Café Orient
    nameKo: 그랜드 카페 오리엔트
    kind: cafe
    lat: 50.08704
    lng: 14.42547
    visitMinutes: 45
    description: {en: "Cubist down to the square pastries", ko: "디저트까지 네모난 큐비즘 카페"}
  - id: v-kolkovne
    name: V Kolkovně
    nameKo: 콜코브나
    kind: restaurant
    lat: 50.08996
    lng: 14.42123
    visitMinutes: 75
    description: {en: "Duck, goulash and Pilsner Urquell", ko: "오리 구이와 굴라시, 필스너 우르켈"}
  - id: havelska-koruna
    name: Havelská Koruna
    nameKo: 하벨스카 코루나
    kind: restaurant
    lat: 50.0855
    lng: 14.42176
    visitMinutes: 40
    description: {en: "Cheap canteen plates; keep your slip", ko: "저렴한 체코식 구내식당"}
  - id: cukrarna-mysak
    name: Cukrárna Myšák
    nameKo: 미샤크 제과점
    kind: dessert
    lat: 50.08125
    lng: 14.42446
    visitMinutes: 25
    description: {en: "Cream puffs and sundaes since 1911", ko: "1911년부터 이어 온 슈크림과 선데"}
  - id: u-medvidku
    name: U Medvídků
    nameKo: 우 메드비드쿠
    kind: bar
    lat: 50.08291
    lng: 14.4187
    visitMinutes: 60
    description: {en: "A 15th-century beer hall with its own brews", ko: "자체 맥주를 빚는 15세기 맥줏집"}
  - id: u-pinkasu
    name: U Pinkasů
    nameKo: 우 핀카수
    kind: restaurant
    lat: 50.0832
    lng: 14.42341
    visitMinutes: 75
    description: {en: "The first pub in Prague to pour Pilsner", ko: "프라하에서 필스너를 처음 판 집"}
  - id: la-degustation
    name: La Degustation
    nameKo: 라 데귀스타시옹
    kind: restaurant
    lat: 50.09098
    lng: 14.42523
    visitMinutes: 180
    bookAhead: true
    description: {en: "Old Bohemian recipes as a tasting menu", ko: "옛 보헤미아 요리를 코스로 내요"}
  - id: field
    name: Field
    nameKo: 필드
    kind: restaurant
    lat: 50.0918
    lng: 14.422
    visitMinutes: 150
    bookAhead: true
    description: {en: "Inventive fine dining from Czech farms", ko: "체코 농장 재료로 만드는 파인 다이닝"}
  - id: bakeshop
    name: Bakeshop
    nameKo: 베이크숍
    kind: bakery
    lat: 50.0897
    lng: 14.42231
    visitMinutes: 20
    description: {en: "Quiches and cakes just off the square", ko: "광장 근처의 키슈와 케이크 가게"}
  - id: maitrea
    name: Maitrea
    nameKo: 마이트레아
    kind: restaurant
    lat: 50.08834
    lng: 14.42248
    visitMinutes: 75
    description: {en: "Meat-free versions of Czech dishes", ko: "채식으로 만든 체코 전통 요리"}
  - id: havels-market
    name: Havel's Market
    nameKo: 하벨 시장
    kind: market
    lat: 50.0847
    lng: 14.421
    visitMinutes: 45
    description: {en: "Fruit, puppets and magnets at open stalls", ko: "과일과 마리오네트를 파는 노천 시장"}
  - id: palladium
    name: Palladium
    nameKo: 팔라디움
    kind: departmentStore
    lat: 50.08892
    lng: 14.42854
    visitMinutes: 60
    description: {en: "Five floors of shops in an old barracks", ko: "옛 병영을 고친 도심 최대 쇼핑몰"}
  - id: parizska-street
    name: Pařížská Street
    nameKo: 파르지주스카 거리
    kind: shoppingStreet
    lat: 50.08844
    lng: 14.42
    visitMinutes: 60
    description: {en: "Luxury houses under Art Nouveau fronts", ko: "가로수 아래 이어지는 명품 거리"}
  - id: na-prikope
    name: Na Příkopě
    nameKo: 나 프르지코페 거리
    kind: shoppingStreet
    lat: 50.08604
    lng: 14.4263
    visitMinutes: 60
    description: {en: "High-street brands and a big toy shop", ko: "패션 브랜드와 대형 장난감 가게"}
  - id: lucerna-passage
    name: Lucerna Passage
    nameKo: 루체르나 파사주
    kind: departmentStore
    lat: 50.08113
    lng: 14.42582
    visitMinutes: 30
    description: {en: "An arcade with an upside-down horse", ko: "거꾸로 매달린 말이 있는 아케이드"}
  - id: naplavka-farmers-market
    name: Náplavka Farmers' Market
    nameKo: 나플라프카 시장
    kind: market
    lat: 50.0698
    lng: 14.4142
    visitMinutes: 60
    closedOn: [mon, tue, wed, thu, fri, sun]
    description: {en: "Saturday stalls along the riverbank", ko: "토요일마다 강변에 서는 농부 시장"}
  - id: botanicus
    name: Botanicus
    nameKo: 보타니쿠스
    kind: store
    lat: 50.0881
    lng: 14.4236
    visitMinutes: 30
    description: {en: "Herbal soaps and oils in the Týn courtyard", ko: "장미 오일과 허브 비누 가게"}
  - id: narodni-street
    name: Národní Street
    nameKo: 나로드니 거리
    kind: shoppingStreet
    lat: 50.08245
    lng: 14.41947
    visitMinutes: 45
    description: {en: "Bookshops and design between the cafés", ko: "카페 사이로 서점과 디자인 숍"}
  - id: quadrio
    name: Quadrio
    nameKo: 콰드리오
    kind: departmentStore
    lat: 50.08151
    lng: 14.42013
    visitMinutes: 45
    description: {en: "A handy mall behind the Kafka head", ko: "카프카 두상 뒤편의 쇼핑몰"}
  - id: novy-smichov
    name: Nový Smíchov
    nameKo: 노비 스미호프
    kind: departmentStore
    lat: 50.0729
    lng: 14.4021
    visitMinutes: 60
    description: {en: "A local mall with a large supermarket", ko: "대형 마트가 있는 현지인 쇼핑몰"}
  - id: shakespeare-and-sons
    name: Shakespeare and Sons
    nameKo: 셰익스피어 앤 선즈
    kind: store
    lat: 50.0885
    lng: 14.4092
    visitMinutes: 30
    description: {en: "A cellar full of English books", ko: "지하까지 책으로 가득한 서점"}
