id: alta
name: Alta
nameKo: 알타
localName: Alta
country: "NO"
area: northern
lat: 69.966
lng: 23.272
timezone: Europe/Oslo
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 3, 6, 7, 11, 12]
suits: [solo, couple]
tastes: [nature, history]
scene: arctic
palette: night
description:
  en: Clear skies made it home to an early aurora observatory. Stone Age hunters carved the rocks by the fjord.
  ko: 하늘이 맑아 오로라의 도시로 불려요. 피오르 옆 바위에는 선사 시대 그림이 새겨져 있어요.
activities:
  - {en: Northern lights, ko: 오로라}
  - {en: Rock carvings, ko: 암각화}
  - {en: Igloo hotel, ko: 이글루 호텔}
nearby:
  - {name: Kautokeino, nameKo: 카우토케이노, lat: 69.012, lng: 23.041, travelMinutes: 110}
connections:
  - id: tromso-alta-flight
    mode: flight
    operatorId: wideroe
    calls: {tromso: 0, alta: 35}
    fareEur: 100
    isApproximate: true
  - id: oslo-alta-flight
    mode: flight
    operatorId: sas
    calls: {oslo: 0, alta: 120}
    fareEur: 130
    isApproximate: true
