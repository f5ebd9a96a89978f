id: cologne
name: Cologne
nameKo: 쾰른
localName: Köln
aliases: [Koeln]
country: DE
area: central
lat: 50.9384
lng: 6.9599
timezone: Europe/Berlin
rank: 98
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [history, art, nightlife]
scene: cathedral
palette: dusk
description:
  en: The twin spires fill the sky as you leave the station. Evenings go by in small glasses of Kölsch.
  ko: 역을 나서자마자 대성당의 두 첨탑이 하늘을 채워요. 저녁에는 쾰슈 맥주 한 잔이 제격이에요.
activities:
  - {en: Cologne Cathedral, ko: 쾰른 대성당}
  - {en: Kölsch beer, ko: 쾰슈 맥주}
  - {en: Chocolate Museum, ko: 초콜릿 박물관}
