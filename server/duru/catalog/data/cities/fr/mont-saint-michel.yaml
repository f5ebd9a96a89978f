id: mont-saint-michel
name: Mont-Saint-Michel
nameKo: 몽생미셸
localName: Le Mont-Saint-Michel
aliases: [몽쉘미쉘, 몽생미쉘, Mont St Michel]
country: FR
area: western
lat: 48.636
lng: -1.5114
timezone: Europe/Paris
rank: 43
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, romance, villages]
scene: castle
palette: sunset
description:
  en: An abbey crowns a rock that spring tides cut off. Stay for the lights after the crowds leave.
  ko: 밀물이 들면 섬이 되는 바위산 위의 수도원이에요. 인파가 빠진 뒤의 야경이 가장 아름다워요.
activities:
  - {en: Abbey, ko: 수도원}
  - {en: Night view, ko: 야경}
  - {en: Bay walk, ko: 갯벌 걷기}
nearby:
  - {name: Saint-Malo, nameKo: 생말로, lat: 48.6493, lng: -2.0257, travelMinutes: 75}
  - {name: Cancale, nameKo: 캉칼, lat: 48.6766, lng: -1.8522, travelMinutes: 50}
passInfo:
  mainStation: Pontorson-Mont-Saint-Michel
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TGV to Rennes needs a reservation. The bus from Rennes or Pontorson is paid separately.
    ko: 렌까지 가는 TGV는 예약이 필요해요. 렌이나 퐁토르송에서 타는 버스는 요금을 따로 내요.
places:
  - id: mont-saint-michel-abbey
    name: Mont-Saint-Michel Abbey
    nameKo: 몽생미셸 수도원
    kind: church
    lat: 48.63605
    lng: -1.51139
    visitMinutes: 120
    bookAhead: true
    description: {en: "A cloister in the sky, 350 steps up", ko: "계단 끝에서 만나는 하늘 위 회랑"}
  - id: ramparts
    name: Ramparts
    nameKo: 성벽 길
    kind: viewpoint
    lat: 48.636
    lng: -1.5093
    visitMinutes: 40
    description: {en: "The quieter way up, with the tide below", ko: "밀물을 내려다보며 오르는 길"}
  - id: footbridge
    name: Footbridge
    nameKo: 몽생미셸 다리
    kind: viewpoint
    lat: 48.6295
    lng: -1.5088
    visitMinutes: 40
    description: {en: "Walk it at dusk for the floodlit mount", ko: "야경을 보며 걷는 진입 다리"}
  - id: couesnon-dam
    name: Couesnon Dam
    nameKo: 쿠에농 댐
    kind: viewpoint
    lat: 48.6157
    lng: -1.5118
    visitMinutes: 30
    description: {en: "A free deck with the whole silhouette", ko: "섬 전체가 보이는 무료 전망대"}
  - id: st-peters-church
    name: St Peter's Church
    nameKo: 생피에르 성당
    kind: church
    lat: 48.636
    lng: -1.5099
    visitMinutes: 15
    description: {en: "A silver archangel in the village church", ko: "은빛 미카엘 상이 있는 마을 성당"}
  - id: tombelaine
    name: Tombelaine
    nameKo: 통블렌섬 갯벌 걷기
    kind: nature
    lat: 48.66
    lng: -1.51278
    visitMinutes: 240
    bookAhead: true
    isExcursion: true
    description: {en: "Cross the sands barefoot, only with a guide", ko: "반드시 가이드와 걷는 갯벌 길"}
  - id: german-war-cemetery
    name: German War Cemetery
    nameKo: 위느 독일군 묘지
    kind: landmark
    lat: 48.6166
    lng: -1.4538
    visitMinutes: 30
    description: {en: "A ring-shaped ossuary with a view of the bay", ko: "만이 내려다보이는 원형 묘역"}
  - id: chateau-de-fougeres
    name: Château de Fougères
    nameKo: 푸제르성
    kind: castle
    lat: 48.3536
    lng: -1.20944
    visitMinutes: 240
    isExcursion: true
    description: {en: "Thirteen towers on Brittany's old border", ko: "열세 개의 탑이 선 국경 요새"}
  - id: la-mere-poulard
    name: La Mère Poulard
    nameKo: 라 메르 풀라르
    kind: restaurant
    lat: 48.6352
    lng: -1.511
    visitMinutes: 75
    description: {en: "Fluffy, pricey omelettes cooked over a fire", ko: "장작불에 굽는 비싼 명물 오믈렛"}
  - id: le-logis-sainte-catherine
    name: Le Logis Sainte Catherine
    kind: restaurant
    lat: 48.63555
    lng: -1.5111
    visitMinutes: 90
    bookAhead: true
    description: {en: "Modern cooking inside the walls", ko: "성벽 안에서 먹는 현대식 요리"}
  - id: grande-rue
    name: Grande Rue
    nameKo: 그랑드 뤼
    kind: shoppingStreet
    lat: 48.6355
    lng: -1.5099
    visitMinutes: 30
    description: {en: "Butter biscuits along the single street", ko: "버터 쿠키 가게가 늘어선 외길"}
