id: turin
name: Turin
nameKo: 토리노
localName: Torino
aliases: [튜린]
country: IT
area: southern
lat: 45.07
lng: 7.685
timezone: Europe/Rome
rank: 78
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 9, 10, 11]
suits: [solo, couple, family]
tastes: [history, food, art]
scene: metropolis
palette: autumn
description:
  en: Royal arcades and gilded cafés with the Alps behind. It has superb chocolate and a great Egyptian museum.
  ko: 알프스를 배경으로 왕궁과 오래된 카페가 이어져요. 초콜릿 커피 비체린을 꼭 마셔 보세요.
activities:
  - {en: Egyptian Museum, ko: 이집트 박물관}
  - {en: Mole Antonelliana, ko: 몰레 안토넬리아나}
  - {en: Historic cafés, ko: 카페 순례}
nearby:
  - {name: Venaria Reale, nameKo: 베나리아 레알레, lat: 45.1358, lng: 7.6236, travelMinutes: 40}
  - {name: Alba, nameKo: 알바, lat: 44.7, lng: 8.036, travelMinutes: 75}
passInfo:
  mainStation: Torino Porta Nuova
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
places:
  - id: egyptian-museum
    name: Egyptian Museum
    nameKo: 이집트 박물관
    kind: museum
    lat: 45.06833
    lng: 7.68444
    visitMinutes: 150
    bookAhead: true
    description: {en: "The richest Egyptian collection after Cairo", ko: "카이로 다음가는 이집트 컬렉션"}
  - id: mole-antonelliana
    name: Mole Antonelliana
    nameKo: 몰레 안토넬리아나
    kind: landmark
    lat: 45.06898
    lng: 7.69324
    visitMinutes: 120
    closedOn: [tue]
    bookAhead: true
    description: {en: "Cinema museum with a lift through the dome", ko: "돔을 뚫고 오르는 영화 박물관"}
  - id: royal-palace
    name: Royal Palace
    nameKo: 토리노 왕궁
    kind: palace
    lat: 45.07283
    lng: 7.68633
    visitMinutes: 120
    closedOn: [wed]
    description: {en: "Savoy state rooms and armoury", ko: "사보이 왕가의 방과 무기고"}
  - id: piazza-san-carlo
    name: Piazza San Carlo
    nameKo: 산 카를로 광장
    kind: square
    lat: 45.0677
    lng: 7.68257
    visitMinutes: 30
    description: {en: "Twin churches and arcaded cafés", ko: "쌍둥이 성당과 회랑 카페"}
  - id: turin-cathedral
    name: Turin Cathedral
    nameKo: 토리노 대성당
    kind: church
    lat: 45.07332
    lng: 7.68544
    visitMinutes: 30
    description: {en: "Home of the Shroud, rarely displayed", ko: "예수의 수의를 보관한 성당"}
  - id: palazzo-madama
    name: Palazzo Madama
    nameKo: 마다마 궁전
    kind: palace
    lat: 45.07094
    lng: 7.68578
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Baroque in front, medieval castle behind", ko: "앞은 바로크, 뒤는 중세 성"}
  - id: venaria-reale
    name: Venaria Reale
    nameKo: 베나리아 궁전
    kind: palace
    lat: 45.13583
    lng: 7.62352
    visitMinutes: 240
    closedOn: [mon]
    isExcursion: true
    description: {en: "A hunting palace with a dazzling gallery", ko: "눈부신 대회랑의 사냥 궁전"}
  - id: basilica-of-superga
    name: Basilica of Superga
    nameKo: 수페르가 성당
    kind: church
    lat: 45.08062
    lng: 7.76737
    visitMinutes: 90
    description: {en: "Hilltop dome facing the Alps", ko: "알프스를 마주한 언덕 위 성당"}
  - id: valentino-park
    name: Valentino Park
    nameKo: 발렌티노 공원
    kind: park
    lat: 45.054
    lng: 7.686
    visitMinutes: 60
    description: {en: "Riverside lawns and a mock medieval village", ko: "중세 마을이 있는 포강 변 공원"}
  - id: monte-dei-cappuccini
    name: Monte dei Cappuccini
    nameKo: 카푸치니 언덕
    kind: viewpoint
    lat: 45.0597
    lng: 7.69722
    visitMinutes: 40
    description: {en: "The Mole against the mountains", ko: "몰레와 알프스가 함께 보이는 곳"}
  - id: automobile-museum
    name: Automobile Museum
    nameKo: 국립 자동차 박물관
    kind: museum
    lat: 45.03147
    lng: 7.6745
    visitMinutes: 120
    description: {en: "Two hundred cars in Fiat's home city", ko: "피아트의 도시에서 보는 명차"}
  - id: palazzo-carignano
    name: Palazzo Carignano
    nameKo: 카리냐노 궁전
    kind: palace
    lat: 45.06901
    lng: 7.68559
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Wavy brick seat of Italy's first parliament", ko: "이탈리아 첫 의회가 열린 궁전"}
  - id: san-lorenzo
    name: San Lorenzo
    nameKo: 산 로렌초 성당
    kind: church
    lat: 45.07211
    lng: 7.68483
    visitMinutes: 20
    description: {en: "Guarini's dome of interlaced ribs", ko: "별처럼 얽힌 과리니의 돔"}
  - id: pinacoteca-agnelli
    name: Pinacoteca Agnelli
    nameKo: 아녤리 미술관
    kind: gallery
    lat: 45.03243
    lng: 7.66573
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Art on Fiat's rooftop test track", ko: "공장 옥상 주행로 위의 미술관"}
  - id: piazza-vittorio-veneto
    name: Piazza Vittorio Veneto
    nameKo: 비토리오 베네토 광장
    kind: square
    lat: 45.06481
    lng: 7.69542
    visitMinutes: 30
    description: {en: "Aperitivo terraces sloping to the Po", ko: "포강으로 열린 아페리티보 광장"}
  - id: porta-palatina
    name: Porta Palatina
    nameKo: 팔라티나 문
    kind: ruins
    lat: 45.075
    lng: 7.6847
    visitMinutes: 15
    description: {en: "A Roman gate still at full height", ko: "온전히 남은 로마 시대 성문"}
  - id: consolata
    name: Consolata
    nameKo: 콘솔라타 성당
    kind: church
    lat: 45.0768
    lng: 7.67911
    visitMinutes: 25
    description: {en: "The city's best-loved shrine", ko: "토리노 시민이 아끼는 성지"}
  - id: villa-della-regina
    name: Villa della Regina
    nameKo: 여왕의 별장
    kind: palace
    lat: 45.05804
    lng: 7.708
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A hillside villa with its own vineyard", ko: "포도밭이 딸린 언덕 별장"}
  - id: sacra-di-san-michele
    name: Sacra di San Michele
    nameKo: 사크라 디 산 미켈레
    kind: church
    lat: 45.09779
    lng: 7.34328
    visitMinutes: 240
    isExcursion: true
    description: {en: "A peak-top abbey above the Susa valley", ko: "산꼭대기에 솟은 중세 수도원"}
  - id: stupinigi
    name: Stupinigi
    nameKo: 스투피니지 사냥 궁전
    kind: palace
    lat: 44.995
    lng: 7.60389
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Rococo lodge topped by a stag", ko: "사슴상을 얹은 로코코 별궁"}
  - id: al-bicerin
    name: Al Bicerin
    nameKo: 알 비체린
    kind: cafe
    lat: 45.0762
    lng: 7.679
    visitMinutes: 40
    closedOn: [wed]
    description: {en: "Coffee, chocolate and cream since 1763", ko: "1763년부터 내는 비체린"}
  - id: baratti-and-milano
    name: Baratti & Milano
    nameKo: 바라티 에 밀라노
    kind: cafe
    lat: 45.06972
    lng: 7.68661
    visitMinutes: 40
    description: {en: "Hot chocolate under chandeliers", ko: "샹들리에 아래 핫초콜릿"}
  - id: caffe-mulassano
    name: Caffè Mulassano
    nameKo: 물라사노
    kind: cafe
    lat: 45.06985
    lng: 7.68681
    visitMinutes: 25
    description: {en: "Tiny café that invented the tramezzino", ko: "트라메치노 샌드위치의 원조"}
  - id: alberto-marchetti
    name: Alberto Marchetti
    nameKo: 알베르토 마르케티
    kind: dessert
    lat: 45.07155
    lng: 7.67463
    visitMinutes: 20
    description: {en: "Hazelnut gelato made each day", ko: "매일 만드는 헤이즐넛 젤라토"}
  - id: cianci-piola
    name: Cianci Piola
    kind: restaurant
    lat: 45.0734
    lng: 7.6828
    visitMinutes: 75
    description: {en: "Cheap Piedmontese plates on a small square", ko: "저렴한 피에몬테 가정식"}
  - id: l-acino
    name: L'Acino
    kind: restaurant
    lat: 45.0744
    lng: 7.6817
    visitMinutes: 75
    closedOn: [sun]
    bookAhead: true
    description: {en: "Agnolotti and Barolo-braised beef", ko: "아뇰로티와 와인 소고기찜"}
  - id: del-cambio
    name: Del Cambio
    nameKo: 델 캄비오
    kind: restaurant
    lat: 45.06947
    lng: 7.68487
    visitMinutes: 120
    bookAhead: true
    description: {en: "Cavour's dining room, from 1757", ko: "1757년에 문을 연 명문 식당"}
  - id: via-roma
    name: Via Roma
    nameKo: 로마 거리
    kind: shoppingStreet
    lat: 45.06931
    lng: 7.68364
    visitMinutes: 60
    description: {en: "Marble arcades of big-name stores", ko: "대리석 회랑의 쇼핑 거리"}
  - id: porta-palazzo
    name: Porta Palazzo
    nameKo: 포르타 팔라초 시장
    kind: market
    lat: 45.0768
    lng: 7.6836
    visitMinutes: 60
    description: {en: "A huge open-air market and food hall", ko: "거대한 노천 시장과 푸드 홀"}
  - id: guido-gobino
    name: Guido Gobino
    nameKo: 귀도 고비노
    kind: store
    lat: 45.06786
    lng: 7.68424
    visitMinutes: 25
    description: {en: "Gianduiotto hazelnut chocolates", ko: "헤이즐넛 초콜릿 잔두이오토"}
  - id: via-garibaldi
    name: Via Garibaldi
    nameKo: 가리발디 거리
    kind: shoppingStreet
    lat: 45.07243
    lng: 7.68165
    visitMinutes: 60
    description: {en: "A long, car-free high street", ko: "길게 뻗은 보행자 상점가"}
