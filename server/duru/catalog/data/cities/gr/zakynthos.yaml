id: zakynthos
name: Zakynthos
nameKo: 자킨토스
localName: Ζάκυνθος
aliases: [Zante, 자킨토스섬]
country: GR
area: southern
lat: 37.787
lng: 20.899
timezone: Europe/Athens
rank: 150
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, nature, romance]
scene: cliffs
palette: noon
description:
  en: A shipwreck rusts in a cove of white cliffs and unreal blue. Sea turtles nest along the southern bay.
  ko: 태양의 후예에 나온 난파선 해변이 있는 섬이에요. 보트로 푸른 동굴과 바다거북을 만나요.
activities:
  - {en: Navagio view, ko: 나바지오 전망대}
  - {en: Blue Caves, ko: 블루 케이브}
  - {en: Turtle spotting, ko: 바다거북 투어}
nearby:
  - {name: Keri, nameKo: 케리, lat: 37.661, lng: 20.818, travelMinutes: 35}
connections:
  - id: athens-zakynthos-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, zakynthos: 60}
    fareEur: 85
    isApproximate: true
  - id: patras-zakynthos-bus
    mode: bus
    operatorId: ktel
    calls: {patras: 0, zakynthos: 195}
    fareEur: 22
    changeAt: [Kyllini]
    isApproximate: true
