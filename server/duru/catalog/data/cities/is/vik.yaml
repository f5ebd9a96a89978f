id: vik
name: Vík
nameKo: 비크
localName: Vík í Mýrdal
aliases: [Vik, 비크이뮈르달]
country: IS
area: northern
lat: 63.4186
lng: -19.006
timezone: Atlantic/Reykjavik
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [2, 3, 6, 7, 8, 9, 10]
suits: [solo, couple, friends]
tastes: [nature]
scene: cliffs
palette: dusk
description:
  en: A red-roofed church looks over black sand and sea stacks. Great waterfalls line the road here.
  ko: 빨간 지붕 교회가 검은 모래 해변을 내려다봐요. 오는 길에 큰 폭포들을 차례로 만나요.
activities:
  - {en: Black sand beach, ko: 검은 모래 해변}
  - {en: Skógafoss, ko: 스코가포스}
  - {en: Glacier hike, ko: 빙하 트레킹}
nearby:
  - {name: Skógafoss, nameKo: 스코가포스, lat: 63.5297, lng: -19.5139, travelMinutes: 30}
  - {name: Seljalandsfoss, nameKo: 셀랴란즈포스, lat: 63.6155, lng: -19.9883, travelMinutes: 50}
