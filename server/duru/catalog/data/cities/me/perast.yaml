id: perast
name: Perast
nameKo: 페라스트
localName: Perast
country: ME
area: southern
lat: 42.4864
lng: 18.6989
timezone: Europe/Podgorica
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple]
tastes: [villages, romance]
scene: fjord
palette: sunrise
description:
  en: Sea captains' palaces face two islets in the bay. One was built by sailors, a stone at a time.
  ko: 선장들의 저택이 만 위의 두 섬을 바라봐요. 그중 하나는 뱃사람들이 돌을 던져 만들었어요.
activities:
  - {en: Island church, ko: 바위의 성모 섬}
  - {en: Bell tower, ko: 종탑 전망}
nearby:
  - {name: Kotor, nameKo: 코토르, lat: 42.4247, lng: 18.7712, travelMinutes: 20}
connections:
  - id: kotor-perast-bus
    mode: bus
    operatorId: blue-line
    calls: {kotor: 0, perast: 20}
    fareEur: 2
    isApproximate: true
places:
  - id: our-lady-of-the-rocks
    name: Our Lady of the Rocks
    nameKo: 바위의 성모 섬
    kind: church
    lat: 42.48667
    lng: 18.68889
    visitMinutes: 75
    description: {en: "Five minutes by boat to the sailors' church", ko: "배로 5분, 뱃사람들이 만든 섬"}
  - id: st-nicholas-church
    name: St Nicholas Church
    nameKo: 성 니콜라 성당
    kind: viewpoint
    lat: 42.48615
    lng: 18.69872
    visitMinutes: 30
    description: {en: "A 55 m bell tower over the bay", ko: "만이 내려다보이는 55m 종탑"}
  - id: perast-museum
    name: Perast Museum
    nameKo: 페라스트 박물관
    kind: museum
    lat: 42.48794
    lng: 18.69566
    visitMinutes: 40
    description: {en: "Captains' portraits in a waterfront palace", ko: "선장의 저택에 꾸민 박물관"}
  - id: st-george-island
    name: St George Island
    nameKo: 성 조르제섬
    localName: Sveti Đorđe
    kind: viewpoint
    lat: 42.48556
    lng: 18.6907
    visitMinutes: 10
    description: {en: "A cypress islet, seen only from the boat", ko: "배에서만 보는 사이프러스 섬"}
