id: trieste
name: Trieste
nameKo: 트리에스테
localName: Trieste
country: IT
area: southern
lat: 45.65
lng: 13.768
timezone: Europe/Rome
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, food]
scene: harbour
palette: night
description:
  en: Vienna's old seaport keeps its grand cafés and a square open to the sea. Slovenia is just up the hill.
  ko: 합스부르크 시대의 카페가 남은 커피 항구예요. 바다로 열린 광장에서 노을을 맞아요.
activities:
  - {en: Miramare Castle, ko: 미라마레 성}
  - {en: Coffee houses, ko: 카페 순례}
  - {en: Piazza Unità, ko: 우니타 광장}
nearby:
  - {name: Muggia, nameKo: 무자, lat: 45.6042, lng: 13.7675, travelMinutes: 30}
passInfo:
  mainStation: Trieste Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
connections:
  - id: venice-trieste-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {venice: 0, trieste: 125}
    fareEur: 16
    isPassCovered: true
    isApproximate: true
  - id: milan-trieste-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {milan: 0, verona: 73, vicenza: 100, padua: 118, trieste: 250}
    fareEur: 60
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: trieste-ljubljana-bus
    mode: bus
    operatorId: flixbus
    calls: {trieste: 0, ljubljana: 95}
    fareEur: 12
    isApproximate: true
places:
  - id: miramare-castle
    name: Miramare Castle
    nameKo: 미라마레 성
    kind: castle
    lat: 45.70245
    lng: 13.71232
    visitMinutes: 120
    description: {en: "A Habsburg's white castle on the sea", ko: "바다 위 합스부르크의 하얀 성"}
  - id: piazza-unita-d-italia
    name: Piazza Unità d'Italia
    nameKo: 우니타 디탈리아 광장
    kind: square
    lat: 45.65
    lng: 13.76786
    visitMinutes: 30
    description: {en: "Three sides of palaces, one of sea", ko: "한 면이 바다로 열린 광장"}
  - id: san-giusto-cathedral
    name: San Giusto Cathedral
    nameKo: 산 주스토 대성당
    kind: church
    lat: 45.64639
    lng: 13.7725
    visitMinutes: 40
    description: {en: "Gold mosaics on the castle hill", ko: "성 언덕의 황금 모자이크"}
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 45.64904
    lng: 13.77029
    visitMinutes: 10
    description: {en: "Seats that once faced the shore", ko: "옛 해안을 바라보던 객석"}
  - id: st-spyridon
    name: St Spyridon
    nameKo: 성 스피리돈 정교회
    kind: church
    lat: 45.6515
    lng: 13.7734
    visitMinutes: 20
    description: {en: "Blue domes by the Grand Canal", ko: "운하 옆 푸른 돔의 정교회"}
  - id: caffe-san-marco
    name: Caffè San Marco
    kind: cafe
    lat: 45.65291
    lng: 13.78048
    visitMinutes: 40
    description: {en: "A writers' café with a bookshop", ko: "서점을 겸한 문인의 카페"}
  - id: buffet-da-pepi
    name: Buffet da Pepi
    kind: restaurant
    lat: 45.65069
    lng: 13.77032
    visitMinutes: 45
    description: {en: "Boiled pork and horseradish since 1897", ko: "1897년부터 낸 삶은 돼지고기"}
  - id: mercato-coperto
    name: Mercato Coperto
    nameKo: 트리에스테 실내 시장
    kind: market
    lat: 45.64888
    lng: 13.77868
    visitMinutes: 30
    description: {en: "A 1930s market hall with a spiral ramp", ko: "나선 경사로가 있는 1930년대 시장"}
