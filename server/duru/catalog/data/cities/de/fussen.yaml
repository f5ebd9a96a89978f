id: fussen
name: Füssen
nameKo: 퓌센
localName: Füssen
aliases: [퓌쎈, 노이슈반슈타인, Neuschwanstein, Fuessen]
country: DE
area: alps
lat: 47.5696
lng: 10.7004
timezone: Europe/Berlin
rank: 44
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [romance, history, nature]
scene: castle
palette: sunrise
description:
  en: The Romantic Road ends here, below Neuschwanstein. Alpine lakes lie a short walk from the castle.
  ko: 로맨틱 가도의 끝, 노이슈반슈타인성이 있는 마을이에요. 성에서 조금만 걸으면 호수가 나와요.
activities:
  - {en: Neuschwanstein, ko: 노이슈반슈타인성}
  - {en: Marienbrücke, ko: 마리엔 다리}
  - {en: Alpsee, ko: 알프 호수}
nearby:
  - {name: Oberammergau, nameKo: 오버아머가우, lat: 47.5979, lng: 11.0672, travelMinutes: 90}
  - {name: Wieskirche, nameKo: 비스 순례 성당, lat: 47.6806, lng: 10.9004, travelMinutes: 45}
passInfo:
  mainStation: Füssen
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
  benefits:
    en: The bus from the station to the castles is paid separately.
    ko: 역에서 성으로 가는 버스는 요금을 따로 내요.
places:
  - id: neuschwanstein-castle
    name: Neuschwanstein Castle
    nameKo: 노이슈반슈타인성
    kind: castle
    lat: 47.55749
    lng: 10.74944
    visitMinutes: 180
    bookAhead: true
    description: {en: "Ludwig II's dream; timed tours sell out", ko: "예약이 필요한 루트비히 2세의 성"}
  - id: marienbrucke
    name: Marienbrücke
    nameKo: 마리엔 다리
    kind: viewpoint
    lat: 47.555
    lng: 10.7494
    visitMinutes: 30
    description: {en: "The famous view; closed when icy", ko: "성이 가장 잘 보이는 다리, 결빙 땐 폐쇄"}
  - id: hohenschwangau-castle
    name: Hohenschwangau Castle
    nameKo: 호엔슈방가우성
    kind: castle
    lat: 47.55583
    lng: 10.73639
    visitMinutes: 90
    bookAhead: true
    description: {en: "The yellow castle of the king's boyhood", ko: "왕이 어린 시절을 보낸 노란 성"}
  - id: alpsee
    name: Alpsee
    nameKo: 알프 호수
    kind: nature
    lat: 47.55111
    lng: 10.72361
    visitMinutes: 60
    description: {en: "A clear lake just behind the ticket centre", ko: "매표소 뒤편의 맑은 호수"}
  - id: hohes-schloss
    name: Hohes Schloss
    nameKo: 호에스성
    kind: castle
    lat: 47.5671
    lng: 10.69805
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Bay windows that are only painted on", ko: "눈속임 그림 창이 있는 주교의 성"}
  - id: st-mangs-abbey
    name: St Mang's Abbey
    nameKo: 성 망 수도원
    kind: church
    lat: 47.5666
    lng: 10.6995
    visitMinutes: 45
    description: {en: "Baroque halls and a collection of lutes", ko: "바로크 홀과 류트 컬렉션"}
  - id: lech-falls
    name: Lech Falls
    nameKo: 레히 폭포
    localName: Lechfall
    kind: nature
    lat: 47.56175
    lng: 10.69478
    visitMinutes: 30
    description: {en: "Jade water steps into a gorge", ko: "옥빛 강물이 쏟아지는 계단 폭포"}
  - id: wieskirche
    name: Wieskirche
    nameKo: 비스 순례 성당
    kind: church
    lat: 47.6806
    lng: 10.90045
    visitMinutes: 150
    isExcursion: true
    description: {en: "Rococo splendour alone in a meadow", ko: "초원에 홀로 선 로코코 성당"}
  - id: tegelberg
    name: Tegelberg
    nameKo: 테겔베르크
    kind: ride
    lat: 47.5595
    lng: 10.7785
    visitMinutes: 150
    description: {en: "A cable car and a summer toboggan run", ko: "케이블카와 여름 터보건"}
  - id: museum-of-the-bavarian-kings
    name: Museum of the Bavarian Kings
    nameKo: 바이에른 왕가 박물관
    localName: Museum der Bayerischen Könige
    kind: museum
    lat: 47.5534
    lng: 10.7362
    visitMinutes: 60
    description: {en: "The Wittelsbachs' story, by the lake", ko: "호숫가에서 보는 왕가의 역사"}
  - id: forggensee
    name: Forggensee
    nameKo: 포르겐 호수
    kind: nature
    lat: 47.615
    lng: 10.73972
    visitMinutes: 90
    description: {en: "Summer cruises with the castle in view", ko: "성을 바라보는 여름 유람선"}
  - id: reichenstrasse
    name: Reichenstraße
    nameKo: 라이헨 거리
    kind: shoppingStreet
    lat: 47.568
    lng: 10.6995
    visitMinutes: 40
    description: {en: "Painted gables and Bavarian souvenirs", ko: "파스텔 빛 건물의 기념품 거리"}
  - id: gasthof-krone
    name: Gasthof Krone
    nameKo: 가스트호프 크로네
    kind: restaurant
    lat: 47.568
    lng: 10.701
    visitMinutes: 75
    description: {en: "Allgäu dishes in an old-town inn", ko: "구시가 여관에서 먹는 알고이 요리"}
