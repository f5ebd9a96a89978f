id: paros
name: Paros
nameKo: 파로스
localName: Πάρος
country: GR
area: southern
lat: 37.085
lng: 25.15
timezone: Europe/Athens
rank: 350
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, villages, romance, nightlife]
scene: white-village
palette: spring
description:
  en: Taverna tables crowd the little fishing harbour of Naoussa. A marble path links the villages inland.
  ko: 하얀 골목에 부겐빌레아가 흐드러진 섬이에요. 나우사 항구의 식탁에서 저녁을 보내요.
activities:
  - {en: Naoussa, ko: 나우사 항구}
  - {en: Kolymbithres, ko: 콜림비트레스 해변}
  - {en: Lefkes, ko: 레프케스 마을}
nearby:
  - {name: Antiparos, nameKo: 안티파로스, lat: 37.04, lng: 25.083, travelMinutes: 30}
  - {name: Naxos, nameKo: 낙소스, lat: 37.1055, lng: 25.376, travelMinutes: 45}
connections:
  - id: mykonos-paros-ferry
    mode: ferry
    operatorId: seajets
    calls: {mykonos: 0, paros: 45}
    fareEur: 50
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
