id: tromso
name: Tromsø
nameKo: 트롬쇠
localName: Tromsø
aliases: [트롬소, Tromso]
country: "NO"
area: northern
lat: 69.6492
lng: 18.9553
timezone: Europe/Oslo
rank: 113
nights: {min: 2, usual: 3, max: 4}
bestMonths: [1, 2, 3, 6, 7, 10, 11, 12]
suits: [solo, couple, friends]
tastes: [nature, romance]
scene: arctic
palette: night
description:
  en: An island city far above the Arctic Circle. Winter brings auroras and whales, summer a sun that never sets.
  ko: 북극권 깊숙이 자리한 섬 도시예요. 겨울에는 오로라와 고래, 여름에는 백야를 만나요.
activities:
  - {en: Aurora chase, ko: 오로라 헌팅}
  - {en: Fjellheisen, ko: 피엘하이센 케이블카}
  - {en: Whale safari, ko: 고래 투어}
nearby:
  - {name: Sommarøy, nameKo: 솜마뢰위, lat: 69.6339, lng: 18.0181, travelMinutes: 65}
  - {name: Ersfjordbotn, nameKo: 에르스피오르, lat: 69.6942, lng: 18.6172, travelMinutes: 30}
