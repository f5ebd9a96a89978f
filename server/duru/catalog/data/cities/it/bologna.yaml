id: bologna
name: Bologna
nameKo: 볼로냐
localName: Bologna
country: IT
area: southern
lat: 44.4938
lng: 11.343
timezone: Europe/Rome
rank: 71
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history]
scene: old-town
palette: autumn
description:
  en: Miles of porticoes shelter Europe's oldest university. This is where ragù and tortellini come from.
  ko: 붉은 회랑이 끝없이 이어지는 대학 도시예요. 라구 파스타와 모르타델라의 본고장이에요.
activities:
  - {en: Fresh pasta, ko: 생면 파스타}
  - {en: Piazza Maggiore, ko: 마조레 광장}
  - {en: Portico walk, ko: 회랑 산책}
nearby:
  - {name: Modena, nameKo: 모데나, lat: 44.6462, lng: 10.926, travelMinutes: 30}
  - {name: Ravenna, nameKo: 라벤나, lat: 44.418, lng: 12.2, travelMinutes: 70}
  - {name: Parma, nameKo: 파르마, lat: 44.8025, lng: 10.329, travelMinutes: 55}
passInfo:
  mainStation: Bologna Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
places:
  - id: piazza-maggiore
    name: Piazza Maggiore
    nameKo: 마조레 광장
    kind: square
    lat: 44.49373
    lng: 11.34306
    visitMinutes: 30
    description: {en: "Medieval palaces and summer cinema", ko: "여름밤 야외 영화가 열리는 광장"}
  - id: two-towers
    name: Two Towers
    nameKo: 두 개의 탑
    kind: landmark
    lat: 44.4942
    lng: 11.3467
    visitMinutes: 15
    description: {en: "Leaning medieval towers, seen from below", ko: "나란히 기운 중세의 쌍탑"}
  - id: san-petronio
    name: San Petronio
    nameKo: 산 페트로니오 성당
    kind: church
    lat: 44.49338
    lng: 11.34328
    visitMinutes: 40
    description: {en: "Half-clad façade and a sundial line", ko: "반만 대리석을 입은 거대한 성당"}
  - id: archiginnasio
    name: Archiginnasio
    nameKo: 아르키진나시오
    kind: landmark
    lat: 44.49209
    lng: 11.34343
    visitMinutes: 45
    bookAhead: true
    description: {en: "The old university's anatomy theatre", ko: "옛 대학의 목조 해부학 교실"}
  - id: santo-stefano
    name: Santo Stefano
    nameKo: 산토 스테파노 성당
    kind: church
    lat: 44.4922
    lng: 11.34865
    visitMinutes: 40
    description: {en: "Several ancient churches joined in one", ko: "여러 성당이 미로처럼 이어져요"}
  - id: san-luca
    name: San Luca
    nameKo: 산 루카 성당
    kind: church
    lat: 44.47894
    lng: 11.29772
    visitMinutes: 150
    description: {en: "Reached by nearly 4 km of portico", ko: "4km 가까운 회랑 끝 언덕 성당"}
  - id: fountain-of-neptune
    name: Fountain of Neptune
    nameKo: 넵투누스 분수
    kind: landmark
    lat: 44.49422
    lng: 11.34265
    visitMinutes: 10
    description: {en: "Giambologna's bronze giant", ko: "잠볼로냐의 청동 거인"}
  - id: pinacoteca-nazionale
    name: Pinacoteca Nazionale
    nameKo: 볼로냐 국립 회화관
    kind: gallery
    lat: 44.49777
    lng: 11.35355
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Raphael's St Cecilia and the Carracci", ko: "라파엘로의 성녀 체칠리아"}
  - id: ducati-museum
    name: Ducati Museum
    nameKo: 두카티 박물관
    kind: museum
    lat: 44.51632
    lng: 11.26813
    visitMinutes: 75
    bookAhead: true
    description: {en: "Racing bikes beside the factory", ko: "공장 옆 경주용 모터사이클"}
  - id: santa-maria-della-vita
    name: Santa Maria della Vita
    nameKo: 산타 마리아 델라 비타 성당
    kind: church
    lat: 44.49335
    lng: 11.34461
    visitMinutes: 25
    description: {en: "Terracotta mourners caught mid-scream", ko: "절규하는 테라코타 군상"}
  - id: san-domenico
    name: San Domenico
    nameKo: 산 도메니코 성당
    kind: church
    lat: 44.48941
    lng: 11.34418
    visitMinutes: 30
    description: {en: "An angel by the young Michelangelo", ko: "젊은 미켈란젤로의 천사상"}
  - id: osteria-dell-orsa
    name: Osteria dell'Orsa
    nameKo: 오스테리아 델로르사
    kind: restaurant
    lat: 44.49709
    lng: 11.34743
    visitMinutes: 60
    description: {en: "Tagliatelle al ragù at shared tables", ko: "합석해서 먹는 라구 파스타"}
  - id: mercato-di-mezzo
    name: Mercato di Mezzo
    nameKo: 메초 시장
    kind: foodMarket
    lat: 44.49349
    lng: 11.34491
    visitMinutes: 60
    description: {en: "Mortadella boards in the market lanes", ko: "시장 골목의 모르타델라 한 접시"}
  - id: osteria-del-sole
    name: Osteria del Sole
    kind: bar
    lat: 44.49402
    lng: 11.34446
    visitMinutes: 45
    description: {en: "Wine only since 1465; bring your food", ko: "안주를 사 들고 가는 1465년 주점"}
  - id: cremeria-cavour
    name: Cremeria Cavour
    nameKo: 크레메리아 카보르
    kind: dessert
    lat: 44.49128
    lng: 11.34432
    visitMinutes: 20
    description: {en: "Rich gelato under painted porticoes", ko: "회랑 아래 진한 젤라토"}
  - id: via-dell-indipendenza
    name: Via dell'Indipendenza
    nameKo: 인디펜덴차 거리
    kind: shoppingStreet
    lat: 44.49781
    lng: 11.34337
    visitMinutes: 60
    description: {en: "Porticoed shops from station to square", ko: "역에서 광장까지 회랑 쇼핑가"}
  - id: mercato-delle-erbe
    name: Mercato delle Erbe
    nameKo: 에르베 시장
    kind: market
    lat: 44.49609
    lng: 11.33829
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Covered market for cheese and pasta", ko: "치즈와 생면을 파는 실내 시장"}
