id: palma
name: Palma
nameKo: 팔마 데 마요르카
localName: Palma de Mallorca
aliases: [Mallorca, Majorca, 마요르카]
country: ES
area: southern
lat: 39.5696
lng: 2.6502
timezone: Europe/Madrid
rank: 54
nights: {min: 2, usual: 4, max: 6}
bestMonths: [5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [beach, romance, nature]
scene: harbour
palette: noon
description:
  en: Mallorca's capital has a cathedral right on the sea. Coves and mountain villages are an hour away.
  ko: 바닷가 대성당이 맞아 주는 마요르카의 중심이에요. 투명한 해변과 산골 마을이 가까워요.
activities:
  - {en: La Seu, ko: 팔마 대성당}
  - {en: Sóller train, ko: 소예르 나무 기차}
  - {en: Cove swimming, ko: 해변 물놀이}
nearby:
  - {name: Valldemossa, nameKo: 발데모사, lat: 39.7104, lng: 2.6223, travelMinutes: 35}
  - {name: Sóller, nameKo: 소예르, lat: 39.7662, lng: 2.715, travelMinutes: 60}
