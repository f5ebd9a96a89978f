id: billund
name: Billund
nameKo: 빌룬
localName: Billund
aliases: [빌룬드, 레고랜드, Legoland]
country: DK
area: northern
lat: 55.731
lng: 9.115
timezone: Europe/Copenhagen
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [family]
tastes: [art, shopping]
scene: forest
palette: noon
description:
  en: The LEGO brick was invented in this small town. The first Legoland and a house built for play are both here.
  ko: 레고가 태어난 작은 마을이에요. 최초의 레고랜드와 레고 하우스에서 온종일 놀아요.
activities:
  - {en: LEGO House, ko: 레고 하우스}
  - {en: Legoland, ko: 레고랜드}
nearby:
  - {name: Jelling, nameKo: 옐링, lat: 55.7559, lng: 9.4258, travelMinutes: 30}
connections:
  - id: copenhagen-billund-intercity
    mode: train
    operatorId: dsb
    service: InterCity
    calls: {copenhagen: 0, odense: 75, billund: 175}
    fareEur: 60
    isPassCovered: true
    changeAt: [Vejle]
    isApproximate: true
  - id: aarhus-billund-bus
    mode: bus
    operatorId: midttrafik
    calls: {aarhus: 0, billund: 90}
    fareEur: 24
    isApproximate: true
