id: gothenburg
name: Gothenburg
nameKo: 예테보리
localName: Göteborg
aliases: [고텐버그, 요테보리]
country: SE
area: northern
lat: 57.705
lng: 11.969
timezone: Europe/Stockholm
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [food, nature, shopping]
scene: canal
palette: sunset
description:
  en: Blue trams link seafood halls and cafés with plate-sized buns. Car-free granite islands lie offshore.
  ko: 파란 트램이 해산물 시장과 카페 골목을 이어요. 앞바다에는 차 없는 섬들이 흩어져 있어요.
activities:
  - {en: Haga fika, ko: 하가 지구 피카}
  - {en: Archipelago, ko: 군도 여행}
  - {en: Liseberg, ko: 리세베리}
nearby:
  - {name: Marstrand, nameKo: 마르스트란드, lat: 57.887, lng: 11.582, travelMinutes: 60}
  - {name: Styrsö, nameKo: 스튀르쇠, lat: 57.615, lng: 11.783, travelMinutes: 55}
passInfo:
  mainStation: Göteborg Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: SJ high-speed and night trains need a reservation; regional trains do not.
    ko: SJ 고속열차와 야간열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: stockholm-gothenburg-x-2000
    mode: train
    operatorId: sj
    service: X 2000
    calls: {stockholm: 0, gothenburg: 190}
    fareEur: 55
    isPassCovered: true
    reservationEur: 7
    isApproximate: true
  - id: oslo-gothenburg-train
    mode: train
    operatorId: vy
    calls: {oslo: 0, gothenburg: 210}
    fareEur: 40
    isPassCovered: true
    isApproximate: true
places:
  - id: haga
    name: Haga
    nameKo: 하가 지구
    kind: district
    lat: 57.6986
    lng: 11.956
    visitMinutes: 60
    description: {en: "Wooden houses and giant cinnamon buns", ko: "목조 골목과 대형 시나몬 번"}
  - id: liseberg
    name: Liseberg
    nameKo: 리세베리
    kind: amusement
    lat: 57.69556
    lng: 11.99
    visitMinutes: 240
    description: {en: "Wooden coasters and a Christmas market", ko: "목조 코스터와 크리스마스 마켓"}
  - id: gothenburg-museum-of-art
    name: Gothenburg Museum of Art
    nameKo: 예테보리 미술관
    kind: gallery
    lat: 57.69639
    lng: 11.98056
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Nordic light painters behind Poseidon", ko: "포세이돈 분수 뒤의 북유럽 회화"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 예테보리 식물원
    kind: park
    lat: 57.68288
    lng: 11.95039
    visitMinutes: 90
    description: {en: "A rock garden with a waterfall", ko: "폭포가 있는 바위 정원"}
  - id: skansen-kronan
    name: Skansen Kronan
    nameKo: 스칸센 크로난
    kind: viewpoint
    lat: 57.69602
    lng: 11.95532
    visitMinutes: 30
    description: {en: "A crowned redoubt above Haga", ko: "하가 위 언덕의 왕관 요새"}
  - id: rohsska-museum
    name: Röhsska Museum
    nameKo: 뢰스카 디자인 박물관
    kind: museum
    lat: 57.7
    lng: 11.97333
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Swedish design and craft", ko: "스웨덴 디자인과 공예"}
  - id: museum-of-gothenburg
    name: Museum of Gothenburg
    nameKo: 예테보리 시립 박물관
    kind: museum
    lat: 57.70639
    lng: 11.96333
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A Viking ship in the East India house", ko: "동인도 회사 건물의 바이킹 배"}
  - id: feskekorka
    name: Feskekôrka
    nameKo: 페스케셰르카
    kind: foodMarket
    lat: 57.70105
    lng: 11.95768
    visitMinutes: 60
    description: {en: "A fish market shaped like a church", ko: "교회 모양의 수산 시장"}
  - id: nordstan
    name: Nordstan
    nameKo: 노르드스탄
    kind: departmentStore
    lat: 57.70833
    lng: 11.96917
    visitMinutes: 60
    description: {en: "A large mall joined to the station", ko: "중앙역과 이어진 대형 쇼핑몰"}
