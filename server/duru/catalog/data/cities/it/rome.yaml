id: rome
name: Rome
nameKo: 로마
localName: Roma
country: IT
area: southern
lat: 41.8986
lng: 12.4769
timezone: Europe/Rome
rank: 3
nights: {min: 3, usual: 4, max: 6}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, art, food, romance]
scene: ruins
palette: golden
description:
  en: Ancient forums, baroque fountains and the Vatican. Every walk ends at a piazza and a plate of pasta.
  ko: 골목을 돌 때마다 고대 유적과 분수가 나타나요. 하루는 바티칸에 온전히 남겨 두세요.
activities:
  - {en: Colosseum, ko: 콜로세움}
  - {en: Vatican Museums, ko: 바티칸 박물관}
  - {en: Trevi Fountain, ko: 트레비 분수}
nearby:
  - {name: Tivoli, nameKo: 티볼리, lat: 41.963, lng: 12.798, travelMinutes: 60}
  - {name: Orvieto, nameKo: 오르비에토, lat: 42.718, lng: 12.111, travelMinutes: 80}
passInfo:
  mainStation: Roma Termini
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
places:
  - id: colosseum
    name: Colosseum
    nameKo: 콜로세움
    localName: Colosseo
    kind: ruins
    lat: 41.89028
    lng: 12.49222
    visitMinutes: 90
    bookAhead: true
    description: {en: "Timed ticket also covers Forum and Palatine", ko: "포로 로마노까지 통합권으로 입장"}
  - id: vatican-museums
    name: Vatican Museums
    nameKo: 바티칸 박물관
    localName: Musei Vaticani
    kind: gallery
    lat: 41.90639
    lng: 12.45444
    visitMinutes: 210
    closedOn: [sun]
    bookAhead: true
    description: {en: "Raphael's rooms and the Sistine Chapel", ko: "라파엘로의 방과 시스티나 천장화"}
  - id: st-peter-s-basilica
    name: St. Peter's Basilica
    nameKo: 성 베드로 대성당
    localName: Basilica di San Pietro
    kind: church
    lat: 41.90222
    lng: 12.45342
    visitMinutes: 100
    description: {en: "See the Pietà, then climb the dome", ko: "피에타를 보고 쿠폴라에 올라요"}
  - id: trevi-fountain
    name: Trevi Fountain
    nameKo: 트레비 분수
    localName: Fontana di Trevi
    kind: landmark
    lat: 41.90083
    lng: 12.48306
    visitMinutes: 30
    description: {en: "Come at dawn to toss a coin in peace", ko: "동전 던지기는 이른 아침이 한산해요"}
  - id: pantheon
    name: Pantheon
    nameKo: 판테온
    kind: landmark
    lat: 41.89861
    lng: 12.47694
    visitMinutes: 40
    description: {en: "A 1,900-year-old dome open to the sky", ko: "하늘로 뚫린 1,900년 된 돔"}
  - id: roman-forum
    name: Roman Forum
    nameKo: 포로 로마노
    localName: Foro Romano
    kind: ruins
    lat: 41.8922
    lng: 12.4852
    visitMinutes: 90
    description: {en: "Temples and arches of the ancient centre", ko: "신전과 개선문이 늘어선 고대 도심"}
  - id: spanish-steps
    name: Spanish Steps
    nameKo: 스페인 계단
    localName: Scalinata di Trinità dei Monti
    kind: landmark
    lat: 41.90611
    lng: 12.48278
    visitMinutes: 30
    description: {en: "The Roman Holiday stairs; no sitting allowed", ko: "로마의 휴일 그 계단, 앉는 건 금지"}
  - id: piazza-navona
    name: Piazza Navona
    nameKo: 나보나 광장
    kind: square
    lat: 41.89871
    lng: 12.47316
    visitMinutes: 30
    description: {en: "Bernini's Four Rivers on an old racetrack", ko: "베르니니의 4대 강 분수가 있는 광장"}
  - id: galleria-borghese
    name: Galleria Borghese
    nameKo: 보르게세 미술관
    kind: gallery
    lat: 41.91421
    lng: 12.49214
    visitMinutes: 120
    closedOn: [mon]
    bookAhead: true
    description: {en: "Bernini marbles in two-hour timed visits", ko: "베르니니 조각을 2시간 예약제로"}
  - id: castel-sant-angelo
    name: Castel Sant'Angelo
    nameKo: 천사의 성
    kind: castle
    lat: 41.90304
    lng: 12.46631
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Hadrian's tomb with a terrace over the Tiber", ko: "테베레강이 보이는 황제의 영묘"}
  - id: palatine-hill
    name: Palatine Hill
    nameKo: 팔라티노 언덕
    localName: Palatino
    kind: ruins
    lat: 41.88833
    lng: 12.48694
    visitMinutes: 60
    description: {en: "Emperors' palaces above the Forum", ko: "포로 로마노를 굽어보는 황궁 터"}
  - id: st-peter-s-square
    name: St. Peter's Square
    nameKo: 성 베드로 광장
    localName: Piazza San Pietro
    kind: square
    lat: 41.90218
    lng: 12.45724
    visitMinutes: 30
    description: {en: "Bernini's colonnades embrace the crowd", ko: "열쇠 모양으로 펼쳐진 거대한 회랑"}
  - id: trastevere
    name: Trastevere
    nameKo: 트라스테베레
    kind: district
    lat: 41.88944
    lng: 12.46972
    visitMinutes: 90
    description: {en: "Ivy lanes and trattorias around a gold apse", ko: "담쟁이 골목의 저녁 식당가"}
  - id: altare-della-patria
    name: Altare della Patria
    nameKo: 조국의 제단
    kind: landmark
    lat: 41.89472
    lng: 12.48306
    visitMinutes: 45
    description: {en: "A lift to the roof gives the widest view", ko: "옥상 엘리베이터로 보는 로마 전경"}
  - id: capitoline-museums
    name: Capitoline Museums
    nameKo: 카피톨리노 박물관
    localName: Musei Capitolini
    kind: museum
    lat: 41.89306
    lng: 12.48278
    visitMinutes: 120
    description: {en: "The she-wolf, on Michelangelo's square", ko: "캄피돌리오 광장의 늑대상"}
  - id: mouth-of-truth
    name: Mouth of Truth
    nameKo: 진실의 입
    localName: Bocca della Verità
    kind: landmark
    lat: 41.8881
    lng: 12.4815
    visitMinutes: 20
    description: {en: "Queue to put a hand in the marble mask", ko: "대리석 입에 손을 넣고 한 컷"}
  - id: pincio-terrace
    name: Pincio Terrace
    nameKo: 핀초 언덕
    localName: Terrazza del Pincio
    kind: viewpoint
    lat: 41.91125
    lng: 12.47872
    visitMinutes: 40
    description: {en: "Sunset over Piazza del Popolo and the domes", ko: "포폴로 광장 너머로 지는 노을"}
  - id: santa-maria-maggiore
    name: Santa Maria Maggiore
    nameKo: 산타 마리아 마조레 대성당
    kind: church
    lat: 41.8975
    lng: 12.49861
    visitMinutes: 40
    description: {en: "Fifth-century mosaics near Termini", ko: "테르미니역 옆 5세기 모자이크"}
  - id: villa-borghese-gardens
    name: Villa Borghese Gardens
    nameKo: 보르게세 공원
    kind: park
    lat: 41.91365
    lng: 12.4851
    visitMinutes: 60
    description: {en: "Pines, rowing boats and bikes for hire", ko: "소나무 숲과 보트 호수의 공원"}
  - id: orange-garden
    name: Orange Garden
    nameKo: 오렌지 정원
    localName: Giardino degli Aranci
    kind: viewpoint
    lat: 41.88543
    lng: 12.47991
    visitMinutes: 40
    description: {en: "Aventine terrace facing St Peter's", ko: "아벤티노 언덕의 조용한 전망 정원"}
  - id: piazza-del-popolo
    name: Piazza del Popolo
    nameKo: 포폴로 광장
    kind: square
    lat: 41.91071
    lng: 12.47632
    visitMinutes: 20
    description: {en: "Twin churches and an Egyptian obelisk", ko: "쌍둥이 성당과 오벨리스크"}
  - id: st-john-lateran
    name: St John Lateran
    nameKo: 라테라노 대성당
    localName: San Giovanni in Laterano
    kind: church
    lat: 41.88591
    lng: 12.50616
    visitMinutes: 40
    description: {en: "Rome's cathedral, by the Holy Stairs", ko: "성 계단 옆 로마의 주교좌 성당"}
  - id: baths-of-caracalla
    name: Baths of Caracalla
    nameKo: 카라칼라 욕장
    localName: Terme di Caracalla
    kind: ruins
    lat: 41.88026
    lng: 12.49276
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Vast brick halls with few visitors", ko: "한적하게 걷는 거대한 목욕탕 유적"}
  - id: arch-of-constantine
    name: Arch of Constantine
    nameKo: 콘스탄티누스 개선문
    localName: Arco di Costantino
    kind: landmark
    lat: 41.88983
    lng: 12.49061
    visitMinutes: 10
    description: {en: "The largest surviving Roman triumphal arch", ko: "콜로세움 옆 로마 최대의 개선문"}
  - id: san-luigi-dei-francesi
    name: San Luigi dei Francesi
    nameKo: 산 루이지 데이 프란체시 성당
    kind: church
    lat: 41.89972
    lng: 12.47493
    visitMinutes: 20
    description: {en: "Three Caravaggios, free to see", ko: "카라바조의 마태오 연작이 무료"}
  - id: sant-ignazio
    name: Sant'Ignazio
    nameKo: 산티냐치오 성당
    kind: church
    lat: 41.89925
    lng: 12.48007
    visitMinutes: 25
    description: {en: "A painted ceiling and a dome that isn't there", ko: "거울로 보는 착시 천장화"}
  - id: janiculum
    name: Janiculum
    nameKo: 자니콜로 언덕
    localName: Gianicolo
    kind: viewpoint
    lat: 41.89148
    lng: 12.46139
    visitMinutes: 40
    description: {en: "City panorama with a cannon at noon", ko: "정오에 대포를 쏘는 전망 언덕"}
  - id: san-clemente
    name: San Clemente
    nameKo: 산 클레멘테 성당
    kind: church
    lat: 41.8893
    lng: 12.49756
    visitMinutes: 60
    bookAhead: true
    description: {en: "Descend through two churches to a temple", ko: "지하로 내려가며 만나는 2천 년"}
  - id: san-pietro-in-vincoli
    name: San Pietro in Vincoli
    nameKo: 산 피에트로 인 빈콜리 성당
    kind: church
    lat: 41.89387
    lng: 12.49307
    visitMinutes: 20
    description: {en: "Michelangelo's Moses and Peter's chains", ko: "미켈란젤로의 모세상"}
  - id: catacombs-of-st-callixtus
    name: Catacombs of St Callixtus
    nameKo: 산 칼리스토 카타콤베
    kind: ruins
    lat: 41.85888
    lng: 12.51106
    visitMinutes: 60
    closedOn: [wed]
    description: {en: "Guided walk through early Christian tombs", ko: "가이드와 걷는 초기 교회 지하 묘지"}
  - id: galleria-doria-pamphilj
    name: Galleria Doria Pamphilj
    nameKo: 도리아 팜필리 미술관
    kind: gallery
    lat: 41.89767
    lng: 12.48115
    visitMinutes: 90
    closedOn: [wed]
    description: {en: "Velázquez's pope in a family palace", ko: "귀족 저택에 걸린 벨라스케스"}
  - id: trajan-s-forum
    name: Trajan's Forum
    nameKo: 트라야누스 포룸
    kind: ruins
    lat: 41.89542
    lng: 12.48587
    visitMinutes: 40
    description: {en: "A carved column beside a brick market", ko: "부조 기둥과 고대 시장 터"}
  - id: largo-di-torre-argentina
    name: Largo di Torre Argentina
    nameKo: 토레 아르젠티나 광장
    kind: ruins
    lat: 41.89528
    lng: 12.47694
    visitMinutes: 20
    description: {en: "Where Caesar fell; now home to cats", ko: "카이사르가 쓰러진 곳, 고양이의 집"}
  - id: palazzo-barberini
    name: Palazzo Barberini
    nameKo: 바르베리니 궁전
    kind: gallery
    lat: 41.90332
    lng: 12.48986
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Raphael's Fornarina and rival staircases", ko: "라파엘로의 라 포르나리나"}
  - id: santa-maria-della-vittoria
    name: Santa Maria della Vittoria
    nameKo: 산타 마리아 델라 비토리아 성당
    kind: church
    lat: 41.90466
    lng: 12.49434
    visitMinutes: 20
    description: {en: "Bernini's Ecstasy of St Teresa", ko: "베르니니의 성녀 데레사의 법열"}
  - id: circus-maximus
    name: Circus Maximus
    nameKo: 대전차 경기장
    kind: ruins
    lat: 41.8859
    lng: 12.4857
    visitMinutes: 20
    description: {en: "The chariot track, now a long lawn", ko: "벤허의 전차 경주가 열리던 터"}
  - id: appian-way
    name: Appian Way
    nameKo: 아피아 가도
    kind: ruins
    lat: 41.85201
    lng: 12.5207
    visitMinutes: 120
    description: {en: "Cycle Roman paving past ancient tombs", ko: "자전거로 달리는 고대 로마의 길"}
  - id: villa-farnesina
    name: Villa Farnesina
    nameKo: 빌라 파르네시나
    kind: palace
    lat: 41.89361
    lng: 12.4675
    visitMinutes: 60
    description: {en: "A banker's villa frescoed by Raphael", ko: "라파엘로 벽화로 꾸민 별장"}
  - id: st-paul-outside-the-walls
    name: St Paul Outside the Walls
    nameKo: 성 바오로 대성당
    kind: church
    lat: 41.85861
    lng: 12.47722
    visitMinutes: 40
    description: {en: "Paul's tomb and portraits of every pope", ko: "역대 교황 초상이 둘러싼 성전"}
  - id: theatre-of-marcellus
    name: Theatre of Marcellus
    nameKo: 마르첼로 극장
    kind: ruins
    lat: 41.89191
    lng: 12.47948
    visitMinutes: 20
    description: {en: "Flats built on top of a Roman theatre", ko: "고대 극장 위에 사람이 사는 집"}
  - id: tiber-island
    name: Tiber Island
    nameKo: 티베리나섬
    kind: landmark
    lat: 41.89083
    lng: 12.47722
    visitMinutes: 30
    description: {en: "Reached by Rome's oldest standing bridge", ko: "로마에서 가장 오래된 다리 너머 섬"}
  - id: ostia-antica
    name: Ostia Antica
    nameKo: 오스티아 안티카
    kind: ruins
    lat: 41.75417
    lng: 12.2875
    visitMinutes: 240
    closedOn: [mon]
    isExcursion: true
    description: {en: "Rome's port town, streets and baths intact", ko: "거리가 통째로 남은 고대 항구 도시"}
  - id: giolitti
    name: Giolitti
    nameKo: 지올리티
    kind: dessert
    lat: 41.90105
    lng: 12.47724
    visitMinutes: 20
    description: {en: "Gelato since 1900; pay first, then choose", ko: "1900년부터 이어 온 젤라토집"}
  - id: sant-eustachio-il-caffe
    name: Sant'Eustachio Il Caffè
    nameKo: 산 에우스타키오
    kind: cafe
    lat: 41.89825
    lng: 12.47543
    visitMinutes: 15
    description: {en: "Frothy espresso, sweetened unless you say", ko: "설탕 넣은 크레마 에스프레소"}
  - id: tazza-d-oro
    name: Tazza d'Oro
    nameKo: 타차 도로
    kind: cafe
    lat: 41.89959
    lng: 12.47749
    visitMinutes: 15
    description: {en: "Coffee granita beside the Pantheon", ko: "판테온 옆 커피 그라니타"}
  - id: da-enzo-al-29
    name: Da Enzo al 29
    nameKo: 다 엔초
    kind: restaurant
    lat: 41.88809
    lng: 12.47781
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Tiny Trastevere trattoria; expect a queue", ko: "줄 서서 먹는 카르보나라"}
  - id: forno-roscioli
    name: Forno Roscioli
    nameKo: 로숄리
    kind: bakery
    lat: 41.89465
    lng: 12.47426
    visitMinutes: 20
    description: {en: "Pizza by the slice from a family bakery", ko: "가족 빵집의 조각 피자"}
  - id: felice-a-testaccio
    name: Felice a Testaccio
    nameKo: 펠리체
    kind: restaurant
    lat: 41.8785
    lng: 12.47747
    visitMinutes: 75
    bookAhead: true
    description: {en: "Cacio e pepe tossed at the table", ko: "눈앞에서 비벼 주는 카초 에 페페"}
  - id: pompi
    name: Pompi
    nameKo: 폼피
    kind: dessert
    lat: 41.9065
    lng: 12.48081
    visitMinutes: 20
    description: {en: "Boxed tiramisu near the Spanish Steps", ko: "스페인 광장 옆 딸기 티라미수"}
  - id: old-bridge-gelateria
    name: Old Bridge Gelateria
    nameKo: 올드 브리지
    kind: dessert
    lat: 41.90643
    lng: 12.45628
    visitMinutes: 20
    description: {en: "Generous cones by the Vatican wall", ko: "바티칸 성벽 옆 푸짐한 젤라토"}
  - id: forno-campo-de-fiori
    name: Forno Campo de' Fiori
    kind: bakery
    lat: 41.8958
    lng: 12.4715
    visitMinutes: 20
    description: {en: "Pizza bianca cut hot from the oven", ko: "갓 구운 피자 비앙카"}
  - id: pizzeria-da-baffetto
    name: Pizzeria da Baffetto
    nameKo: 바페토
    kind: restaurant
    lat: 41.8983
    lng: 12.4703
    visitMinutes: 60
    description: {en: "Thin, crisp Roman pizza", ko: "얇고 바삭한 로마식 피자"}
  - id: armando-al-pantheon
    name: Armando al Pantheon
    nameKo: 아르만도 알 판테온
    kind: restaurant
    lat: 41.89906
    lng: 12.4762
    visitMinutes: 75
    closedOn: [sun]
    bookAhead: true
    description: {en: "Family-run Roman classics since 1961", ko: "1961년부터 지켜 온 로마 가정식"}
  - id: tonnarello
    name: Tonnarello
    nameKo: 톤나렐로
    kind: restaurant
    lat: 41.8888
    lng: 12.4708
    visitMinutes: 75
    description: {en: "Fresh pasta served in the pan", ko: "팬째 나오는 생면 파스타"}
  - id: dar-filettaro
    name: Dar Filettaro
    kind: restaurant
    lat: 41.8947
    lng: 12.47365
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Battered salt cod, evenings only", ko: "저녁에만 파는 대구 튀김"}
  - id: frigidarium
    name: Frigidarium
    nameKo: 프리지다리움
    kind: dessert
    lat: 41.89823
    lng: 12.47047
    visitMinutes: 20
    description: {en: "Gelato dipped in melted chocolate", ko: "초콜릿을 입혀 주는 젤라토"}
  - id: la-taverna-del-ghetto
    name: La Taverna del Ghetto
    kind: restaurant
    lat: 41.8929
    lng: 12.4777
    visitMinutes: 75
    description: {en: "Fried artichokes in the Jewish quarter", ko: "유대인 지구의 아티초크 튀김"}
  - id: cul-de-sac
    name: Cul de Sac
    kind: bar
    lat: 41.89767
    lng: 12.47212
    visitMinutes: 45
    description: {en: "Narrow wine bar with a huge list", ko: "나보나 광장 옆 오래된 와인 바"}
  - id: pastasciutta
    name: Pastasciutta
    nameKo: 파스타슈타
    kind: restaurant
    lat: 41.90464
    lng: 12.45805
    visitMinutes: 30
    description: {en: "Quick fresh pasta near St Peter's", ko: "바티칸 앞 간단한 생면 파스타"}
  - id: checco-er-carettiere
    name: Checco er Carettiere
    kind: restaurant
    lat: 41.89159
    lng: 12.46938
    visitMinutes: 75
    description: {en: "Old Trastevere house for amatriciana", ko: "아마트리치아나가 좋은 노포"}
  - id: babington-s-tea-rooms
    name: Babington's Tea Rooms
    nameKo: 바빙턴스 티룸
    kind: cafe
    lat: 41.90605
    lng: 12.48235
    visitMinutes: 40
    description: {en: "English tea by the Steps since 1893", ko: "스페인 계단 옆 1893년 찻집"}
  - id: trattoria-luzzi
    name: Trattoria Luzzi
    kind: restaurant
    lat: 41.88928
    lng: 12.49666
    visitMinutes: 60
    description: {en: "Noisy, cheap and near the Colosseum", ko: "콜로세움 근처 서민 식당"}
  - id: gelateria-dei-gracchi
    name: Gelateria dei Gracchi
    kind: dessert
    lat: 41.90919
    lng: 12.46687
    visitMinutes: 20
    description: {en: "Known for its pistachio", ko: "피스타치오 맛으로 이름난 곳"}
  - id: il-gelato-di-san-crispino
    name: Il Gelato di San Crispino
    nameKo: 산 크리스피노
    kind: dessert
    lat: 41.90154
    lng: 12.48475
    visitMinutes: 20
    description: {en: "Honey gelato near the Trevi Fountain", ko: "트레비 분수 옆 꿀 젤라토"}
  - id: bar-san-calisto
    name: Bar San Calisto
    kind: bar
    lat: 41.88905
    lng: 12.47074
    visitMinutes: 45
    description: {en: "Trastevere's no-frills evening hangout", ko: "트라스테베레의 소박한 동네 바"}
  - id: via-del-corso
    name: Via del Corso
    nameKo: 코르소 거리
    kind: shoppingStreet
    lat: 41.9057
    lng: 12.47854
    visitMinutes: 60
    description: {en: "High-street brands in one straight line", ko: "대중 브랜드가 늘어선 중심 거리"}
  - id: via-dei-condotti
    name: Via dei Condotti
    nameKo: 콘도티 거리
    kind: shoppingStreet
    lat: 41.90517
    lng: 12.48054
    visitMinutes: 60
    description: {en: "Luxury flagships facing the Spanish Steps", ko: "스페인 계단 앞 명품 거리"}
  - id: campo-de-fiori
    name: Campo de' Fiori
    nameKo: 캄포 데 피오리 시장
    kind: market
    lat: 41.89566
    lng: 12.47205
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Morning stalls of produce and pasta", ko: "오전에 서는 채소와 파스타 시장"}
  - id: la-rinascente
    name: La Rinascente
    nameKo: 리나센테 백화점
    kind: departmentStore
    lat: 41.90272
    lng: 12.48474
    visitMinutes: 60
    description: {en: "Rooftop bar above, Roman aqueduct below", ko: "지하에 고대 수로가 있는 백화점"}
  - id: via-cola-di-rienzo
    name: Via Cola di Rienzo
    nameKo: 콜라 디 리엔초 거리
    kind: shoppingStreet
    lat: 41.90744
    lng: 12.46298
    visitMinutes: 60
    description: {en: "Where Romans shop, near the Vatican", ko: "바티칸 근처 현지인의 쇼핑가"}
  - id: castroni
    name: Castroni
    nameKo: 카스트로니
    kind: store
    lat: 41.90735
    lng: 12.4632
    visitMinutes: 25
    description: {en: "Coffee, sweets and pantry gifts", ko: "커피와 식료품 선물 가게"}
  - id: via-dei-coronari
    name: Via dei Coronari
    nameKo: 코로나리 거리
    kind: shoppingStreet
    lat: 41.90052
    lng: 12.46858
    visitMinutes: 40
    description: {en: "Antiques and craft shops on a quiet lane", ko: "골동품과 공방이 모인 골목"}
  - id: galleria-alberto-sordi
    name: Galleria Alberto Sordi
    nameKo: 알베르토 소르디 갤러리아
    kind: departmentStore
    lat: 41.90109
    lng: 12.48099
    visitMinutes: 30
    description: {en: "Glass-roofed arcade on the Corso", ko: "유리 지붕 아래 아케이드"}
  - id: antica-caciara
    name: Antica Caciara
    kind: store
    lat: 41.88721
    lng: 12.4717
    visitMinutes: 25
    description: {en: "Pecorino romano from a century-old shop", ko: "백 년 된 가게의 페코리노 치즈"}
  - id: via-frattina
    name: Via Frattina
    nameKo: 프라티나 거리
    kind: shoppingStreet
    lat: 41.90413
    lng: 12.48103
    visitMinutes: 40
    description: {en: "Boutiques a step below Condotti prices", ko: "콘도티 옆 부티크 골목"}
  - id: enoteca-costantini
    name: Enoteca Costantini
    kind: store
    lat: 41.90466
    lng: 12.46874
    visitMinutes: 25
    description: {en: "A deep cellar of Italian wine", ko: "이탈리아 와인이 가득한 저장고"}
