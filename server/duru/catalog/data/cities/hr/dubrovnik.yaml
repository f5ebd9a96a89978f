id: dubrovnik
name: Dubrovnik
nameKo: 두브로브니크
localName: Dubrovnik
aliases: [두브로브닉]
country: HR
area: southern
lat: 42.6412
lng: 18.1094
timezone: Europe/Zagreb
rank: 27
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, beach, romance]
scene: harbour
palette: noon
description:
  en: Stone walls ring an orange-roofed town above the Adriatic. Walk the full circuit before the midday heat.
  ko: 아드리아해 위 주황 지붕 마을을 성벽이 감싸고 있어요. 성벽은 더워지기 전 아침에 걸어요.
activities:
  - {en: City walls, ko: 성벽 투어}
  - {en: Mount Srđ, ko: 스르지산 전망}
  - {en: Sea kayaking, ko: 바다 카약}
nearby:
  - {name: Cavtat, nameKo: 차브타트, lat: 42.5817, lng: 18.2175, travelMinutes: 35}
  - {name: Kotor, nameKo: 코토르, lat: 42.4247, lng: 18.7712, travelMinutes: 130}
  - {name: Mostar, nameKo: 모스타르, lat: 43.3373, lng: 17.815, travelMinutes: 195}
