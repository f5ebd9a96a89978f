id: ostend
name: Ostend
nameKo: 오스텐더
localName: Oostende
aliases: [오스텐드]
country: BE
area: western
lat: 51.23
lng: 2.918
timezone: Europe/Brussels
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9]
suits: [family, friends]
tastes: [beach, art, food]
scene: beach
palette: sunset
description:
  en: The train stops almost on the sand. Shrimp croquettes and Ensor's masks are the local specialities.
  ko: 기차에서 내리면 바로 북해 해변이에요. 새우 크로켓을 먹고 해안 트램을 타 보세요.
activities:
  - {en: Beach, ko: 해변}
  - {en: Coast tram, ko: 해안 트램}
  - {en: Ensor House, ko: 앙소르의 집}
nearby:
  - {name: De Haan, nameKo: 더 한, lat: 51.2726, lng: 3.0345, travelMinutes: 25}
  - {name: Bruges, nameKo: 브뤼헤, lat: 51.2085, lng: 3.2247, travelMinutes: 15}
passInfo:
  mainStation: Oostende
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Belgian InterCity and local trains take no reservations.
    ko: 벨기에 인터시티와 완행열차는 예약 없이 타요.
connections:
  - id: ostend-liege-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {ostend: 0, bruges: 14, ghent: 40, brussels: 70, leuven: 97, liege: 132}
    fareEur: 27
    isPassCovered: true
    isApproximate: true
places:
  - id: james-ensor-house
    name: James Ensor House
    nameKo: 제임스 앙소르의 집
    kind: museum
    lat: 51.23333
    lng: 2.91597
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "The shell shop and studio of the mask painter", ko: "가면 화가의 작업실"}
  - id: mercator
    name: Mercator
    nameKo: 메르카토르호
    kind: museum
    lat: 51.22689
    lng: 2.91938
    visitMinutes: 45
    description: {en: "A three-masted training ship", ko: "돛대 셋의 옛 실습 범선"}
  - id: st-peter-and-st-paul
    name: St Peter and St Paul
    nameKo: 성 베드로와 바울 성당
    localName: Sint-Petrus-en-Pauluskerk
    kind: church
    lat: 51.22972
    lng: 2.92167
    visitMinutes: 20
    description: {en: "Neo-Gothic spires beside the station", ko: "역 옆의 신고딕 쌍탑"}
  - id: fort-napoleon
    name: Fort Napoleon
    nameKo: 나폴레옹 요새
    kind: castle
    lat: 51.23889
    lng: 2.93417
    visitMinutes: 60
    description: {en: "In the dunes, across by free ferry", ko: "무료 배로 건너는 모래 언덕 요새"}
  - id: bistro-mathilda
    name: Bistro Mathilda
    kind: restaurant
    lat: 51.22988
    lng: 2.91459
    visitMinutes: 75
    description: {en: "North Sea fish from local boats", ko: "현지 어선이 잡은 북해 생선 요리"}
  - id: kapellestraat
    name: Kapellestraat
    nameKo: 카펠러 거리
    kind: shoppingStreet
    lat: 51.2295
    lng: 2.9186
    visitMinutes: 30
    description: {en: "The shopping street behind the promenade", ko: "해변 산책로 뒤 쇼핑 거리"}
