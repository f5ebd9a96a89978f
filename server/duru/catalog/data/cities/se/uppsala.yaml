id: uppsala
name: Uppsala
nameKo: 웁살라
localName: Uppsala
country: SE
area: northern
lat: 59.8586
lng: 17.6389
timezone: Europe/Stockholm
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history]
scene: cathedral
palette: spring
description:
  en: Scandinavia's tallest cathedral rises over its oldest university. Ancient kings lie under mounds nearby.
  ko: 북유럽에서 가장 오래된 대학과 가장 높은 대성당이 있어요. 식물학자 린네의 도시예요.
activities:
  - {en: Cathedral, ko: 대성당}
  - {en: Linnaeus Garden, ko: 린네 정원}
  - {en: Royal mounds, ko: 왕릉 고분}
nearby:
  - {name: Sigtuna, nameKo: 시그투나, lat: 59.6173, lng: 17.7236, travelMinutes: 45}
passInfo:
  mainStation: Uppsala Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: SJ high-speed and night trains need a reservation; regional trains do not.
    ko: SJ 고속열차와 야간열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: stockholm-uppsala-train
    mode: train
    operatorId: sj
    calls: {stockholm: 0, uppsala: 38}
    fareEur: 10
    isPassCovered: true
    isApproximate: true
places:
  - id: uppsala-cathedral
    name: Uppsala Cathedral
    nameKo: 웁살라 대성당
    kind: church
    lat: 59.85806
    lng: 17.63333
    visitMinutes: 45
    description: {en: "Gustav Vasa and Linnaeus are buried here", ko: "구스타브 바사 왕과 린네의 묘"}
  - id: gamla-uppsala
    name: Gamla Uppsala
    nameKo: 감라 웁살라
    kind: ruins
    lat: 59.89444
    lng: 17.63889
    visitMinutes: 90
    description: {en: "Three royal mounds from the 6th century", ko: "6세기 왕들의 고분"}
  - id: gustavianum
    name: Gustavianum
    nameKo: 구스타비아눔
    kind: museum
    lat: 59.85767
    lng: 17.6319
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "An anatomy theatre under the dome", ko: "돔 아래의 해부학 극장"}
  - id: linnaean-garden
    name: Linnaean Garden
    nameKo: 린네 정원
    kind: park
    lat: 59.86222
    lng: 17.63389
    visitMinutes: 40
    description: {en: "Planted to the botanist's own plan", ko: "린네의 설계대로 가꾼 정원"}
  - id: uppsala-castle
    name: Uppsala Castle
    nameKo: 웁살라성
    kind: castle
    lat: 59.85359
    lng: 17.63543
    visitMinutes: 45
    description: {en: "A pink castle with a view of the spires", ko: "대성당이 보이는 분홍빛 성"}
  - id: hambergs
    name: Hambergs
    kind: restaurant
    lat: 59.85798
    lng: 17.63587
    visitMinutes: 75
    description: {en: "Fish and shellfish by the river", ko: "강가의 생선 요리점"}
  - id: saluhallen
    name: Saluhallen
    nameKo: 웁살라 시장
    kind: market
    lat: 59.85917
    lng: 17.63333
    visitMinutes: 30
    description: {en: "A food hall between river and cathedral", ko: "강과 대성당 사이의 푸드 홀"}
