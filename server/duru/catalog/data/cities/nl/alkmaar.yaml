id: alkmaar
name: Alkmaar
nameKo: 알크마르
localName: Alkmaar
country: NL
area: western
lat: 52.6315
lng: 4.749
timezone: Europe/Amsterdam
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [food, history]
scene: canal
palette: golden
description:
  en: Porters in straw hats trot cheeses across the square. The show runs on Friday mornings in season.
  ko: 밀짚모자를 쓴 짐꾼이 치즈를 메고 광장을 달려요. 봄부터 가을까지 금요일 아침에 열려요.
activities:
  - {en: Cheese market, ko: 치즈 시장}
  - {en: Canal boat, ko: 운하 보트}
nearby:
  - {name: Bergen aan Zee, nameKo: 베르헌 안 제이, lat: 52.661, lng: 4.632, travelMinutes: 25}
