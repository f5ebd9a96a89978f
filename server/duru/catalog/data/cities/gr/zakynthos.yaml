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
places:
  - id: navagio
    name: Navagio
    nameKo: 나바지오 해변
    kind: viewpoint
    lat: 37.8596
    lng: 20.62487
    visitMinutes: 240
    isExcursion: true
    description: {en: "See it by boat or from above; landing is barred", ko: "상륙은 금지, 배나 전망대에서 봐요"}
  - id: blue-caves
    name: Blue Caves
    nameKo: 블루 케이브
    kind: nature
    lat: 37.929
    lng: 20.706
    visitMinutes: 180
    isExcursion: true
    description: {en: "Sea arches that turn swimmers blue", ko: "몸까지 파랗게 물드는 동굴"}
  - id: agios-dionysios
    name: Agios Dionysios
    nameKo: 성 디오니시오스 성당
    kind: church
    lat: 37.77807
    lng: 20.89844
    visitMinutes: 25
    description: {en: "The patron's church by the ferry quay", ko: "부두 옆 수호성인의 성당"}
  - id: tsilivi-beach
    name: Tsilivi Beach
    nameKo: 칠리비 해변
    kind: beach
    lat: 37.81628
    lng: 20.87254
    visitMinutes: 120
    description: {en: "Shallow sand close to town", ko: "시내에서 가까운 얕은 해변"}
  - id: byzantine-museum
    name: Byzantine Museum
    nameKo: 비잔틴 박물관
    kind: museum
    lat: 37.7873
    lng: 20.89967
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "Icons saved from the 1953 earthquake", ko: "대지진에서 건진 성화"}
