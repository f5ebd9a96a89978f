id: zaanse-schans
name: Zaanse Schans
nameKo: 잔세스칸스
localName: Zaanse Schans
aliases: [잔담, Zaandam, 풍차 마을]
country: NL
area: western
lat: 52.4739
lng: 4.8164
timezone: Europe/Amsterdam
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [villages, history]
scene: canal
palette: noon
description:
  en: Working windmills saw wood and grind spice along the Zaan. Green houses hold cheese and clog makers.
  ko: 강변의 풍차가 지금도 돌며 나무를 켜고 향신료를 빻아요. 치즈와 나막신 공방도 있어요.
activities:
  - {en: Windmills, ko: 풍차}
  - {en: Cheese farm, ko: 치즈 농장}
  - {en: Clog workshop, ko: 나막신 공방}
nearby:
  - {name: Zaandam, nameKo: 잔담, lat: 52.4385, lng: 4.8264, travelMinutes: 20}
  - {name: Volendam, nameKo: 볼렌담, lat: 52.4945, lng: 5.075, travelMinutes: 25}
passInfo:
  mainStation: Zaandijk Zaanse Schans
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
connections:
  - id: amsterdam-zaanse-schans-sprinter
    mode: train
    operatorId: ns
    service: Sprinter
    calls: {amsterdam: 0, zaanse-schans: 18}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
