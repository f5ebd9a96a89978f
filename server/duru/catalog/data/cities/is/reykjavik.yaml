id: reykjavik
name: Reykjavík
nameKo: 레이캬비크
localName: Reykjavík
aliases: [Reykjavik, 레이캬빅, 아이슬란드]
country: IS
area: northern
lat: 64.1466
lng: -21.9426
timezone: Atlantic/Reykjavik
rank: 52
nights: {min: 2, usual: 4, max: 5}
bestMonths: [2, 3, 6, 7, 8, 9, 10]
suits: [solo, couple, friends]
tastes: [nature, nightlife]
scene: arctic
palette: night
description:
  en: Bright tin roofs cluster under a basalt-shaped church. Geysers, falls and lagoons are a day out.
  ko: 알록달록한 지붕 위로 주상절리를 닮은 교회가 솟아 있어요. 폭포와 온천 여행의 출발점이에요.
activities:
  - {en: Golden Circle, ko: 골든 서클}
  - {en: Blue Lagoon, ko: 블루 라군}
  - {en: Northern lights, ko: 오로라}
nearby:
  - {name: Þingvellir, nameKo: 싱벨리르, lat: 64.2559, lng: -21.1299, travelMinutes: 45}
  - {name: Gullfoss, nameKo: 굴포스, lat: 64.3273, lng: -20.1194, travelMinutes: 100}
  - {name: Blue Lagoon, nameKo: 블루 라군, lat: 63.8792, lng: -22.4455, travelMinutes: 50}
