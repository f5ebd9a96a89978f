id: biarritz
name: Biarritz
nameKo: 비아리츠
localName: Biarritz
country: FR
area: western
lat: 43.4832
lng: -1.5586
timezone: Europe/Paris
rank: 250
nights: {min: 1, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, food, romance]
scene: beach
palette: sunset
description:
  en: An empress's resort became France's surf capital. Basque kitchens take over at sunset.
  ko: 황후의 휴양지가 서핑의 성지가 됐어요. 해가 지면 바스크 요리를 맛보러 가요.
activities:
  - {en: Surfing, ko: 서핑}
  - {en: Virgin's Rock, ko: 성모 바위}
  - {en: Market tapas, ko: 시장 타파스}
nearby:
  - {name: Bayonne, nameKo: 바욘, lat: 43.4915, lng: -1.4755, travelMinutes: 20}
  - {name: Saint-Jean-de-Luz, nameKo: 생장드뤼즈, lat: 43.388, lng: -1.663, travelMinutes: 25}
passInfo:
  mainStation: Biarritz
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: rocher-de-la-vierge
    name: Rocher de la Vierge
    nameKo: 성모 바위
    kind: viewpoint
    lat: 43.4841
    lng: -1.57032
    visitMinutes: 30
    description: {en: "A footbridge out over the breakers", ko: "파도 위 다리로 건너는 바위"}
  - id: grande-plage
    name: Grande Plage
    nameKo: 그랑드 플라주
    kind: beach
    lat: 43.48367
    lng: -1.55958
    visitMinutes: 90
    description: {en: "The main beach, below the Art Deco casino", ko: "카지노 앞의 중심 해변"}
  - id: biarritz-lighthouse
    name: Biarritz Lighthouse
    nameKo: 비아리츠 등대
    kind: viewpoint
    lat: 43.4939
    lng: -1.55389
    visitMinutes: 45
    description: {en: "248 steps to a view as far as Spain", ko: "스페인까지 보이는 등대"}
  - id: port-vieux-beach
    name: Port Vieux Beach
    nameKo: 포르 비외 해변
    kind: beach
    lat: 43.48245
    lng: -1.56776
    visitMinutes: 60
    description: {en: "A sheltered cove for swimming", ko: "수영하기 좋은 아늑한 만"}
  - id: biarritz-aquarium
    name: Biarritz Aquarium
    nameKo: 비아리츠 수족관
    kind: museum
    lat: 43.4833
    lng: -1.5675
    visitMinutes: 90
    description: {en: "Seals on the roof of an Art Deco building", ko: "물범이 사는 아르데코 수족관"}
  - id: leonie
    name: Léonie
    kind: restaurant
    lat: 43.48284
    lng: -1.54417
    visitMinutes: 75
    description: {en: "A neighbourhood bistro since the 1940s", ko: "1940년대부터 이어 온 동네 비스트로"}
  - id: les-halles
    name: Les Halles
    nameKo: 비아리츠 시장
    kind: market
    lat: 43.4806
    lng: -1.5612
    visitMinutes: 45
    description: {en: "Basque ham and cheese, with bars all round", ko: "생햄과 치즈, 타파스 바의 시장"}
