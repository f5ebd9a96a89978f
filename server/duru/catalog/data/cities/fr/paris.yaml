id: paris
name: Paris
nameKo: 파리
localName: Paris
country: FR
area: western
lat: 48.8566
lng: 2.3522
timezone: Europe/Paris
rank: 1
stationAccessMinutes: 20
nights: {min: 3, usual: 4, max: 6}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [art, romance, food, shopping, history]
scene: river-city
palette: dusk
description:
  en: Great museums, café terraces and the Seine at dusk. Most of it is best seen on foot.
  ko: 미술관과 카페 테라스, 해 질 녘 센강이 기다리는 도시예요. 천천히 걸을수록 더 좋아져요.
activities:
  - {en: Louvre, ko: 루브르 박물관}
  - {en: Montmartre, ko: 몽마르트르}
  - {en: Seine cruise, ko: 센강 유람선}
nearby:
  - {name: Versailles, nameKo: 베르사유, lat: 48.8049, lng: 2.1304, travelMinutes: 45}
  - {name: Giverny, nameKo: 지베르니, lat: 49.076, lng: 1.532, travelMinutes: 75}
passInfo:
  mainStation: Paris Gare de Lyon
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV, Lyria and Eurostar need a seat reservation; TER trains do not.
    ko: TGV, 리리아, 유로스타는 좌석 예약이 필요하고 TER은 예약 없이 타요.
places:
  - id: eiffel-tower
    name: Eiffel Tower
    nameKo: 에펠탑
    localName: Tour Eiffel
    kind: landmark
    lat: 48.8583
    lng: 2.29448
    visitMinutes: 120
    bookAhead: true
    description: {en: "Sparkles for five minutes on the hour at night", ko: "밤마다 정각에 5분간 반짝여요"}
  - id: louvre
    name: Louvre Museum
    nameKo: 루브르 박물관
    localName: Musée du Louvre
    kind: gallery
    lat: 48.86111
    lng: 2.33583
    visitMinutes: 180
    closedOn: [tue]
    bookAhead: true
    description: {en: "Mona Lisa and Winged Victory in a royal palace", ko: "옛 왕궁에서 만나는 모나리자와 니케"}
  - id: musee-dorsay
    name: Musée d'Orsay
    nameKo: 오르세 미술관
    kind: gallery
    lat: 48.85997
    lng: 2.32653
    visitMinutes: 150
    closedOn: [mon]
    bookAhead: true
    description: {en: "Monet and Van Gogh in a former station", ko: "옛 기차역에 걸린 모네와 고흐"}
  - id: notre-dame-de-paris
    name: Notre-Dame de Paris
    nameKo: 노트르담 대성당
    kind: church
    lat: 48.853
    lng: 2.3498
    visitMinutes: 60
    description: {en: "The Gothic cathedral, restored after the fire", ko: "화재를 딛고 다시 문을 연 고딕 성당"}
  - id: arc-de-triomphe
    name: Arc de Triomphe
    nameKo: 개선문
    kind: landmark
    lat: 48.87378
    lng: 2.29504
    visitMinutes: 60
    description: {en: "Twelve avenues radiate below the roof terrace", ko: "옥상에서 보는 열두 갈래 대로"}
  - id: sacre-coeur
    name: Sacré-Cœur
    nameKo: 사크레쾨르 대성당
    kind: church
    lat: 48.88665
    lng: 2.34295
    visitMinutes: 45
    description: {en: "White domes and steps facing all of Paris", ko: "파리가 내려다보이는 하얀 성당"}
  - id: palace-of-versailles
    name: Palace of Versailles
    nameKo: 베르사유 궁전
    localName: Château de Versailles
    kind: palace
    lat: 48.80472
    lng: 2.12028
    visitMinutes: 300
    closedOn: [mon]
    bookAhead: true
    isExcursion: true
    description: {en: "Hall of Mirrors and Le Nôtre's gardens", ko: "거울의 방과 끝없는 정원"}
  - id: bateaux-mouches
    name: Bateaux-Mouches
    nameKo: 바토무슈
    kind: ride
    lat: 48.86398
    lng: 2.30583
    visitMinutes: 70
    description: {en: "An hour on the Seine, best at dusk", ko: "해 질 녘이 가장 좋은 센강 유람선"}
  - id: sainte-chapelle
    name: Sainte-Chapelle
    nameKo: 생트샤펠
    kind: church
    lat: 48.85537
    lng: 2.34503
    visitMinutes: 45
    bookAhead: true
    description: {en: "Fifteen tall windows of 13th-century glass", ko: "사방을 채운 13세기 스테인드글라스"}
  - id: musee-de-lorangerie
    name: Musée de l'Orangerie
    nameKo: 오랑주리 미술관
    kind: gallery
    lat: 48.86385
    lng: 2.32254
    visitMinutes: 75
    closedOn: [tue]
    bookAhead: true
    description: {en: "Monet's Water Lilies fill two oval rooms", ko: "타원형 방을 두른 모네의 수련"}
  - id: trocadero
    name: Trocadéro
    nameKo: 트로카데로
    kind: viewpoint
    lat: 48.86187
    lng: 2.28887
    visitMinutes: 30
    description: {en: "The head-on photo of the Eiffel Tower", ko: "에펠탑을 정면으로 담는 자리"}
  - id: place-du-tertre
    name: Place du Tertre
    nameKo: 테르트르 광장
    kind: square
    lat: 48.88667
    lng: 2.34083
    visitMinutes: 45
    description: {en: "Portrait painters at the top of Montmartre", ko: "화가들이 모이는 몽마르트르 광장"}
  - id: luxembourg-gardens
    name: Luxembourg Gardens
    nameKo: 뤽상부르 공원
    localName: Jardin du Luxembourg
    kind: park
    lat: 48.84694
    lng: 2.33722
    visitMinutes: 60
    description: {en: "Green chairs around a pond of toy boats", ko: "연못가 초록 의자에서 쉬어 가요"}
  - id: palais-garnier
    name: Palais Garnier
    nameKo: 오페라 가르니에
    kind: theatre
    lat: 48.87194
    lng: 2.33167
    visitMinutes: 75
    bookAhead: true
    description: {en: "Gilded foyer and a ceiling by Chagall", ko: "황금 홀과 샤갈의 천장화"}
  - id: champs-elysees
    name: Champs-Élysées
    nameKo: 샹젤리제 거리
    kind: district
    lat: 48.8698
    lng: 2.3078
    visitMinutes: 60
    description: {en: "Flagship stores up to the Arc de Triomphe", ko: "개선문까지 이어지는 대로"}
  - id: tuileries-garden
    name: Tuileries Garden
    nameKo: 튈르리 정원
    localName: Jardin des Tuileries
    kind: park
    lat: 48.86389
    lng: 2.32611
    visitMinutes: 45
    description: {en: "The formal walk from the Louvre to Concorde", ko: "루브르에서 콩코르드로 가는 산책길"}
  - id: le-marais
    name: Le Marais
    nameKo: 마레 지구
    kind: district
    lat: 48.8576
    lng: 2.36145
    visitMinutes: 90
    description: {en: "Mansions, boutiques and open doors on Sunday", ko: "일요일에도 활기찬 부티크 골목"}
  - id: disneyland-paris
    name: Disneyland Paris
    nameKo: 디즈니랜드 파리
    kind: amusement
    lat: 48.86872
    lng: 2.7818
    visitMinutes: 480
    bookAhead: true
    isExcursion: true
    description: {en: "Two parks, about 45 minutes away by RER A", ko: "RER A선으로 가는 두 개의 테마파크"}
  - id: pont-alexandre-iii
    name: Pont Alexandre III
    nameKo: 알렉상드르 3세 다리
    kind: landmark
    lat: 48.86361
    lng: 2.31361
    visitMinutes: 20
    description: {en: "Gilded statues and lamps across the Seine", ko: "황금 조각으로 꾸민 센강의 다리"}
  - id: musee-rodin
    name: Musée Rodin
    nameKo: 로댕 미술관
    kind: gallery
    lat: 48.85536
    lng: 2.31582
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The Thinker sits in a rose garden", ko: "장미 정원 속 생각하는 사람"}
  - id: pantheon
    name: Panthéon
    nameKo: 팡테옹
    kind: landmark
    lat: 48.8462
    lng: 2.34611
    visitMinutes: 60
    description: {en: "Foucault's pendulum above Hugo's tomb", ko: "푸코의 진자와 위인들의 묘"}
  - id: les-invalides
    name: Les Invalides
    nameKo: 앵발리드
    kind: museum
    lat: 48.855
    lng: 2.3125
    visitMinutes: 90
    description: {en: "Napoleon's tomb under a golden dome", ko: "황금 돔 아래 나폴레옹의 묘"}
  - id: champ-de-mars
    name: Champ de Mars
    nameKo: 샹드마르스 공원
    kind: park
    lat: 48.85613
    lng: 2.29803
    visitMinutes: 40
    description: {en: "Picnic lawns at the foot of the tower", ko: "에펠탑 아래 피크닉 잔디밭"}
  - id: place-de-la-concorde
    name: Place de la Concorde
    nameKo: 콩코르드 광장
    kind: square
    lat: 48.86563
    lng: 2.32124
    visitMinutes: 20
    description: {en: "An obelisk where the guillotine stood", ko: "단두대 자리에 선 오벨리스크"}
  - id: place-des-vosges
    name: Place des Vosges
    nameKo: 보주 광장
    kind: square
    lat: 48.85556
    lng: 2.36556
    visitMinutes: 30
    description: {en: "Brick arcades around a 17th-century garden", ko: "붉은 벽돌 회랑이 두른 광장"}
  - id: palais-royal
    name: Palais-Royal
    nameKo: 팔레 루아얄
    kind: palace
    lat: 48.86333
    lng: 2.33694
    visitMinutes: 40
    description: {en: "Striped columns and a hidden garden", ko: "줄무늬 기둥과 조용한 안뜰 정원"}
  - id: wall-of-love
    name: Wall of Love
    nameKo: 사랑해 벽
    kind: landmark
    lat: 48.88481
    lng: 2.33856
    visitMinutes: 15
    description: {en: "'I love you' in 250 languages, Korean too", ko: "250개 언어로 쓴 사랑 고백"}
  - id: pont-de-bir-hakeim
    name: Pont de Bir-Hakeim
    nameKo: 비르아켐 다리
    kind: landmark
    lat: 48.85556
    lng: 2.28778
    visitMinutes: 20
    description: {en: "The steel colonnade from Inception", ko: "영화 인셉션에 나온 철제 다리"}
  - id: bourse-de-commerce
    name: Bourse de Commerce
    nameKo: 부르스 드 코메르스
    kind: gallery
    lat: 48.86273
    lng: 2.34278
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Pinault's art in Tadao Ando's concrete ring", ko: "안도 다다오가 고친 현대 미술관"}
  - id: fondation-louis-vuitton
    name: Fondation Louis Vuitton
    nameKo: 루이 비통 재단
    kind: gallery
    lat: 48.87667
    lng: 2.26333
    visitMinutes: 120
    closedOn: [tue]
    bookAhead: true
    description: {en: "Big exhibitions under Gehry's glass sails", ko: "프랭크 게리의 유리 돛 미술관"}
  - id: musee-picasso
    name: Musée Picasso
    nameKo: 피카소 미술관
    kind: gallery
    lat: 48.85973
    lng: 2.36244
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The works Picasso kept, in a Marais mansion", ko: "피카소가 끝까지 간직한 작품들"}
  - id: petit-palais
    name: Petit Palais
    nameKo: 프티 팔레
    kind: gallery
    lat: 48.86603
    lng: 2.31456
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Free collection with a garden café", ko: "상설 전시가 무료인 정원 미술관"}
  - id: latin-quarter
    name: Latin Quarter
    nameKo: 라탱 지구
    localName: Quartier latin
    kind: district
    lat: 48.84864
    lng: 2.34356
    visitMinutes: 60
    description: {en: "Bookshops and lanes around the Sorbonne", ko: "소르본 주변의 서점과 골목"}
  - id: pont-neuf
    name: Pont Neuf
    nameKo: 퐁네프
    kind: landmark
    lat: 48.8575
    lng: 2.34167
    visitMinutes: 20
    description: {en: "The oldest bridge, at the tip of the island", ko: "파리에서 가장 오래된 다리"}
  - id: moulin-rouge
    name: Moulin Rouge
    nameKo: 물랭 루주
    kind: theatre
    lat: 48.88417
    lng: 2.33222
    visitMinutes: 120
    bookAhead: true
    description: {en: "Cancan under the red windmill since 1889", ko: "빨간 풍차 아래의 캉캉 공연"}
  - id: musee-marmottan-monet
    name: Musée Marmottan Monet
    nameKo: 마르모탕 모네 미술관
    kind: gallery
    lat: 48.85928
    lng: 2.26738
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Home of Impression, Sunrise", ko: "모네의 인상, 해돋이가 있는 곳"}
  - id: conciergerie
    name: Conciergerie
    nameKo: 콩시에르주리
    kind: landmark
    lat: 48.85639
    lng: 2.34556
    visitMinutes: 60
    description: {en: "Where Marie Antoinette awaited trial", ko: "마리 앙투아네트가 갇혔던 감옥"}
  - id: canal-saint-martin
    name: Canal Saint-Martin
    nameKo: 생마르탱 운하
    kind: district
    lat: 48.8733
    lng: 2.364
    visitMinutes: 45
    description: {en: "Iron footbridges, locks and quayside picnics", ko: "철제 다리 아래 현지인의 쉼터"}
  - id: catacombs-of-paris
    name: Catacombs of Paris
    nameKo: 카타콤
    kind: landmark
    lat: 48.83397
    lng: 2.33245
    visitMinutes: 75
    closedOn: [mon]
    bookAhead: true
    description: {en: "Bone-lined tunnels 20 m underground", ko: "지하 20m의 유골 터널"}
  - id: pere-lachaise-cemetery
    name: Père Lachaise Cemetery
    nameKo: 페르 라셰즈 묘지
    kind: park
    lat: 48.86111
    lng: 2.39417
    visitMinutes: 90
    description: {en: "Chopin, Piaf and Wilde under old trees", ko: "쇼팽과 피아프가 잠든 정원 묘지"}
  - id: musee-carnavalet
    name: Musée Carnavalet
    nameKo: 카르나발레 박물관
    kind: museum
    lat: 48.85738
    lng: 2.36275
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The story of Paris, free of charge", ko: "무료로 보는 파리의 역사"}
  - id: musee-de-cluny
    name: Musée de Cluny
    nameKo: 클뤼니 중세 박물관
    kind: museum
    lat: 48.85056
    lng: 2.34333
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "The Lady and the Unicorn tapestries", ko: "여인과 일각수 태피스트리"}
  - id: saint-sulpice
    name: Saint-Sulpice
    nameKo: 생쉴피스 성당
    kind: church
    lat: 48.851
    lng: 2.33492
    visitMinutes: 30
    description: {en: "Delacroix murals and a mighty organ", ko: "들라크루아 벽화와 대형 오르간"}
  - id: la-madeleine
    name: La Madeleine
    nameKo: 마들렌 성당
    kind: church
    lat: 48.87
    lng: 2.32444
    visitMinutes: 20
    description: {en: "A church in the shape of a Greek temple", ko: "그리스 신전을 닮은 성당"}
  - id: parc-des-buttes-chaumont
    name: Parc des Buttes-Chaumont
    nameKo: 뷔트쇼몽 공원
    kind: park
    lat: 48.88028
    lng: 2.38278
    visitMinutes: 60
    description: {en: "Cliffs and steep lawns in an old quarry", ko: "채석장을 고친 절벽 공원"}
  - id: grand-palais
    name: Grand Palais
    nameKo: 그랑 팔레
    kind: gallery
    lat: 48.86611
    lng: 2.3125
    visitMinutes: 90
    description: {en: "Major exhibitions under a vast glass nave", ko: "거대한 유리 지붕의 전시장"}
  - id: basilica-of-saint-denis
    name: Basilica of Saint-Denis
    nameKo: 생드니 대성당
    kind: church
    lat: 48.93556
    lng: 2.35972
    visitMinutes: 60
    description: {en: "The first Gothic choir and the royal tombs", ko: "프랑스 왕들이 잠든 첫 고딕 성당"}
  - id: musee-des-arts-et-metiers
    name: Musée des Arts et Métiers
    nameKo: 기술 공예 박물관
    kind: museum
    lat: 48.86611
    lng: 2.35528
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Early aeroplanes hang inside a church", ko: "옛 성당에 매달린 초기 비행기"}
  - id: musee-du-quai-branly
    name: Musée du Quai Branly
    nameKo: 케 브랑리 박물관
    kind: museum
    lat: 48.86083
    lng: 2.2975
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Masks and carvings from four continents", ko: "네 대륙의 가면과 조각"}
  - id: musee-jacquemart-andre
    name: Musée Jacquemart-André
    nameKo: 자크마르 앙드레 미술관
    kind: gallery
    lat: 48.87543
    lng: 2.31051
    visitMinutes: 90
    description: {en: "A collecting couple's mansion and tea room", ko: "수집가 부부의 저택과 살롱 드 테"}
  - id: place-vendome
    name: Place Vendôme
    nameKo: 방돔 광장
    kind: square
    lat: 48.86747
    lng: 2.32944
    visitMinutes: 20
    description: {en: "Jewellers around Napoleon's column", ko: "보석상이 둘러싼 팔각 광장"}
  - id: parc-monceau
    name: Parc Monceau
    nameKo: 몽소 공원
    kind: park
    lat: 48.8794
    lng: 2.30923
    visitMinutes: 45
    description: {en: "A colonnade and pond that Monet painted", ko: "모네가 그린 우아한 공원"}
  - id: cafe-de-flore
    name: Café de Flore
    nameKo: 카페 드 플로르
    kind: cafe
    lat: 48.85389
    lng: 2.3325
    visitMinutes: 45
    description: {en: "Sartre's café, known for hot chocolate", ko: "사르트르의 단골 카페, 쇼콜라 쇼"}
  - id: les-deux-magots
    name: Les Deux Magots
    nameKo: 레 되 마고
    kind: cafe
    lat: 48.85389
    lng: 2.33306
    visitMinutes: 45
    description: {en: "Literary terrace facing the old abbey", ko: "헤밍웨이가 앉던 테라스"}
  - id: bouillon-chartier
    name: Bouillon Chartier
    nameKo: 부용 샤르티에
    kind: restaurant
    lat: 48.87194
    lng: 2.34306
    visitMinutes: 75
    description: {en: "Cheap French classics in an 1896 hall", ko: "1896년 홀에서 먹는 저렴한 가정식"}
  - id: angelina
    name: Angelina
    nameKo: 앙젤리나
    kind: cafe
    lat: 48.86508
    lng: 2.32841
    visitMinutes: 45
    description: {en: "Mont-Blanc pastry and thick hot chocolate", ko: "몽블랑과 진한 핫초콜릿"}
  - id: berthillon
    name: Berthillon
    nameKo: 베르티용
    kind: dessert
    lat: 48.85169
    lng: 2.35675
    visitMinutes: 20
    closedOn: [mon, tue]
    description: {en: "The Île Saint-Louis ice cream house", ko: "생루이섬의 대표 아이스크림"}
  - id: las-du-fallafel
    name: L'As du Fallafel
    nameKo: 라스 뒤 팔라펠
    kind: restaurant
    lat: 48.85742
    lng: 2.35907
    visitMinutes: 75
    closedOn: [sat]
    description: {en: "The falafel queue of the Rue des Rosiers", ko: "마레 지구의 줄 서는 팔라펠"}
  - id: marche-des-enfants-rouges
    name: Marché des Enfants Rouges
    nameKo: 앙팡 루즈 시장
    kind: foodMarket
    lat: 48.86303
    lng: 2.36125
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Lunch stalls in the oldest covered market", ko: "가장 오래된 실내 시장의 점심"}
  - id: rue-montorgueil
    name: Rue Montorgueil
    nameKo: 몽토르게이 거리
    kind: foodStreet
    lat: 48.86494
    lng: 2.34686
    visitMinutes: 60
    description: {en: "Cheese, oysters and pastry on one street", ko: "치즈와 굴, 빵집이 모인 거리"}
  - id: le-train-bleu
    name: Le Train Bleu
    nameKo: 르 트랭 블뢰
    kind: restaurant
    lat: 48.84492
    lng: 2.37335
    visitMinutes: 90
    bookAhead: true
    description: {en: "Painted ceilings inside the Gare de Lyon", ko: "리옹역 안의 궁전 같은 식당"}
  - id: le-procope
    name: Le Procope
    nameKo: 르 프로코프
    kind: restaurant
    lat: 48.85306
    lng: 2.33875
    visitMinutes: 75
    description: {en: "Coq au vin at an address dating from 1686", ko: "1686년에 문을 연 코코뱅 식당"}
  - id: stohrer
    name: Stohrer
    nameKo: 스토레
    kind: bakery
    lat: 48.86525
    lng: 2.34682
    visitMinutes: 20
    description: {en: "Rum babas from a pastry shop of 1730", ko: "1730년부터 이어온 바바 오 럼"}
  - id: pierre-herme
    name: Pierre Hermé
    nameKo: 피에르 에르메
    kind: dessert
    lat: 48.85156
    lng: 2.33278
    visitMinutes: 20
    description: {en: "Rose and lychee Ispahan macarons", ko: "장미 향 이스파한 마카롱"}
  - id: brasserie-bofinger
    name: Brasserie Bofinger
    nameKo: 보팽제
    kind: restaurant
    lat: 48.85389
    lng: 2.36806
    visitMinutes: 75
    description: {en: "Choucroute under a stained-glass dome", ko: "유리 돔 아래서 먹는 슈크루트"}
  - id: poilane
    name: Poilâne
    nameKo: 푸알란
    kind: bakery
    lat: 48.85132
    lng: 2.32894
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Wood-fired sourdough and apple tarts", ko: "장작 화덕 빵과 사과 타르트"}
  - id: benoit
    name: Benoit
    nameKo: 브누아
    kind: restaurant
    lat: 48.8584
    lng: 2.35006
    visitMinutes: 90
    bookAhead: true
    description: {en: "A polished Lyon-style bistro from 1912", ko: "1912년부터 이어온 정통 비스트로"}
  - id: rue-mouffetard
    name: Rue Mouffetard
    nameKo: 무프타르 거리
    kind: foodStreet
    lat: 48.83981
    lng: 2.34982
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Market stalls and crêpes on an old slope", ko: "시장과 크레프 가게의 언덕길"}
  - id: cafe-de-la-paix
    name: Café de la Paix
    nameKo: 카페 드 라 페
    kind: cafe
    lat: 48.87077
    lng: 2.3317
    visitMinutes: 45
    description: {en: "Second Empire salons beside the opera", ko: "오페라 옆의 화려한 19세기 카페"}
  - id: les-philosophes
    name: Les Philosophes
    nameKo: 레 필로조프
    kind: restaurant
    lat: 48.85732
    lng: 2.35751
    visitMinutes: 75
    description: {en: "Duck confit on a busy Marais corner", ko: "마레 모퉁이의 오리 콩피"}
  - id: le-loir-dans-la-theiere
    name: Le Loir dans la Théière
    kind: cafe
    lat: 48.85624
    lng: 2.36104
    visitMinutes: 45
    description: {en: "Famous for a towering lemon meringue pie", ko: "높다란 레몬 머랭 파이로 유명해요"}
  - id: ambassade-dauvergne
    name: Ambassade d'Auvergne
    kind: restaurant
    lat: 48.86302
    lng: 2.35332
    visitMinutes: 75
    description: {en: "Cheesy aligot stretched at your table", ko: "눈앞에서 늘여 주는 치즈 알리고"}
  - id: cafe-marly
    name: Café Marly
    nameKo: 카페 마를리
    kind: cafe
    lat: 48.86164
    lng: 2.33593
    visitMinutes: 60
    description: {en: "An arcade table facing the Louvre pyramid", ko: "루브르 피라미드가 보이는 회랑"}
  - id: la-coupole
    name: La Coupole
    nameKo: 라 쿠폴
    kind: restaurant
    lat: 48.84228
    lng: 2.32809
    visitMinutes: 75
    description: {en: "Seafood platters in an Art Deco hall", ko: "아르데코 홀의 해산물 플래터"}
  - id: galeries-lafayette-haussmann
    name: Galeries Lafayette Haussmann
    nameKo: 갤러리 라파예트
    kind: departmentStore
    lat: 48.87365
    lng: 2.33224
    visitMinutes: 90
    description: {en: "A glass dome inside, a free view on the roof", ko: "유리 돔과 무료 옥상 전망대"}
  - id: le-bon-marche
    name: Le Bon Marché
    nameKo: 봉 마르셰
    kind: departmentStore
    lat: 48.85108
    lng: 2.32445
    visitMinutes: 60
    description: {en: "Left Bank style and a superb food hall", ko: "식품관이 훌륭한 좌안의 백화점"}
  - id: la-samaritaine
    name: La Samaritaine
    nameKo: 사마리텐
    kind: departmentStore
    lat: 48.85931
    lng: 2.34234
    visitMinutes: 60
    description: {en: "Restored Art Nouveau by the Pont Neuf", ko: "퐁네프 앞의 아르누보 백화점"}
  - id: shakespeare-and-company
    name: Shakespeare and Company
    nameKo: 셰익스피어 앤드 컴퍼니
    kind: store
    lat: 48.8525
    lng: 2.34694
    visitMinutes: 30
    description: {en: "The bookshop from Before Sunset", ko: "영화 비포 선셋의 그 서점"}
  - id: citypharma
    name: Citypharma
    nameKo: 시티파르마
    kind: store
    lat: 48.85271
    lng: 2.33341
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "French skincare at discount prices", ko: "약국 화장품을 싸게 사는 곳"}
  - id: printemps-haussmann
    name: Printemps Haussmann
    nameKo: 프랭탕 백화점
    kind: departmentStore
    lat: 48.87433
    lng: 2.32815
    visitMinutes: 60
    description: {en: "Luxury floors under gilded cupolas", ko: "황금 지붕 아래의 명품 매장"}
  - id: merci
    name: Merci
    nameKo: 메르시
    kind: store
    lat: 48.86072
    lng: 2.36678
    visitMinutes: 30
    description: {en: "Concept store with the little red car", ko: "빨간 자동차가 있는 편집숍"}
  - id: saint-ouen-flea-market
    name: Saint-Ouen Flea Market
    nameKo: 생투앙 벼룩시장
    kind: market
    lat: 48.90299
    lng: 2.34011
    visitMinutes: 120
    closedOn: [tue, wed, thu]
    description: {en: "A whole quarter of antiques, best at weekends", ko: "주말에 가기 좋은 거대한 골동품 시장"}
  - id: galerie-vivienne
    name: Galerie Vivienne
    nameKo: 갤러리 비비엔
    kind: shoppingStreet
    lat: 48.86667
    lng: 2.33972
    visitMinutes: 30
    description: {en: "Mosaic floors under an 1823 glass roof", ko: "모자이크 바닥의 유리 지붕 파사주"}
  - id: mariage-freres
    name: Mariage Frères
    nameKo: 마리아주 프레르
    kind: store
    lat: 48.85773
    lng: 2.35658
    visitMinutes: 30
    description: {en: "Black tins of Marco Polo tea", ko: "마르코 폴로 홍차의 본점"}
  - id: bhv-marais
    name: BHV Marais
    nameKo: BHV 마레
    kind: departmentStore
    lat: 48.85745
    lng: 2.35334
    visitMinutes: 60
    description: {en: "Kitchenware and stationery by the city hall", ko: "주방용품과 문구가 강한 백화점"}
  - id: la-vallee-village
    name: La Vallée Village
    nameKo: 라발레 빌리지
    kind: outlet
    lat: 48.8533
    lng: 2.7833
    visitMinutes: 240
    isExcursion: true
    description: {en: "Designer outlets near Disneyland", ko: "디즈니랜드 옆 명품 아웃렛"}
