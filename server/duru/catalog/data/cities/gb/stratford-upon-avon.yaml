id: stratford-upon-avon
name: Stratford-upon-Avon
nameKo: 스트랫퍼드어폰에이번
localName: Stratford-upon-Avon
aliases: [스트랫포드]
country: GB
area: western
lat: 52.192
lng: -1.707
timezone: Europe/London
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art]
scene: old-town
palette: spring
description:
  en: Shakespeare was born and buried among these Tudor beams. His plays run nightly by the river.
  ko: 셰익스피어가 태어나고 잠든 마을이에요. 강변 극장에서 그의 연극을 볼 수 있어요.
activities:
  - {en: Shakespeare's Birthplace, ko: 셰익스피어 생가}
  - {en: RSC play, ko: 연극 관람}
  - {en: Avon boating, ko: 에이번강 보트}
nearby:
  - {name: Warwick, nameKo: 워릭, lat: 52.2833, lng: -1.5833, travelMinutes: 25}
  - {name: Chipping Campden, nameKo: 치핑 캠든, lat: 52.05, lng: -1.78, travelMinutes: 35}
passInfo:
  mainStation: Stratford-upon-Avon
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: stratford-upon-avon-bourton-on-the-water-bus
    mode: bus
    operatorId: stagecoach
    calls: {stratford-upon-avon: 0, bourton-on-the-water: 115}
    fareEur: 7
    changeAt: [Moreton-in-Marsh]
    isApproximate: true
  - id: london-stratford-upon-avon-chiltern-railways
    mode: train
    operatorId: national-rail
    service: Chiltern Railways
    calls: {london: 0, stratford-upon-avon: 130}
    fareEur: 40
    isPassCovered: true
    changeAt: [Leamington Spa]
    isApproximate: true
  - id: oxford-stratford-upon-avon-chiltern-railways
    mode: train
    operatorId: national-rail
    service: Chiltern Railways
    calls: {oxford: 0, stratford-upon-avon: 85}
    fareEur: 30
    isPassCovered: true
    changeAt: [Leamington Spa]
    isApproximate: true
places:
  - id: shakespeares-birthplace
    name: Shakespeare's Birthplace
    nameKo: 셰익스피어 생가
    kind: museum
    lat: 52.1939
    lng: -1.708
    visitMinutes: 60
    description: {en: "Actors perform requests in the garden", ko: "정원에서 배우들이 대사를 읊어요"}
  - id: anne-hathaways-cottage
    name: Anne Hathaway's Cottage
    nameKo: 앤 해서웨이의 집
    kind: museum
    lat: 52.19065
    lng: -1.7315
    visitMinutes: 60
    description: {en: "His wife's thatched farmhouse", ko: "아내가 자란 초가집"}
  - id: royal-shakespeare-theatre
    name: Royal Shakespeare Theatre
    nameKo: 로열 셰익스피어 극장
    kind: theatre
    lat: 52.1904
    lng: -1.70392
    visitMinutes: 150
    bookAhead: true
    description: {en: "The RSC's riverside home", ko: "왕립 극단의 강변 극장"}
  - id: holy-trinity-church
    name: Holy Trinity Church
    nameKo: 홀리 트리니티 교회
    kind: church
    lat: 52.1864
    lng: -1.7074
    visitMinutes: 30
    description: {en: "His grave carries a curse", ko: "저주 문구가 새겨진 무덤"}
  - id: warwick-castle
    name: Warwick Castle
    nameKo: 워릭성
    kind: castle
    lat: 52.2796
    lng: -1.58561
    visitMinutes: 240
    isExcursion: true
    description: {en: "Towers, falconry and summer jousts", ko: "마상 시합이 열리는 중세 성"}
  - id: new-place
    name: New Place
    nameKo: 뉴 플레이스
    kind: park
    lat: 52.1911
    lng: -1.70739
    visitMinutes: 45
    description: {en: "A garden on the site of his last house", ko: "마지막 집터에 꾸민 정원"}
  - id: garrick-inn
    name: Garrick Inn
    nameKo: 개릭 인
    kind: bar
    lat: 52.1918
    lng: -1.70728
    visitMinutes: 60
    description: {en: "Pies behind a carved Tudor front", ko: "튜더 시대 건물의 펍"}
  - id: henley-street
    name: Henley Street
    nameKo: 헨리 스트리트
    kind: shoppingStreet
    lat: 52.1936
    lng: -1.7073
    visitMinutes: 30
    description: {en: "Gift shops around Shakespeare's birthplace", ko: "셰익스피어 생가 앞 기념품 거리"}
