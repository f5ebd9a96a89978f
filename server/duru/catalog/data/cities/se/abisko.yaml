id: abisko
name: Abisko
nameKo: 아비스코
localName: Abisko
country: SE
area: northern
lat: 68.354
lng: 18.82
timezone: Europe/Stockholm
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 3, 7, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [nature]
scene: arctic
palette: night
description:
  en: Mountains keep the clouds off, so auroras show more often. In summer the King's Trail starts here.
  ko: 산이 구름을 막아 줘 오로라를 보기 좋은 곳이에요. 여름에는 쿵스레덴 트레킹이 시작돼요.
activities:
  - {en: Aurora Sky Station, ko: 오로라 스카이 스테이션}
  - {en: Kungsleden, ko: 쿵스레덴}
nearby:
  - {name: Björkliden, nameKo: 비에르클리덴, lat: 68.407, lng: 18.686, travelMinutes: 12}
  - {name: Narvik, nameKo: 나르비크, lat: 68.4385, lng: 17.4272, travelMinutes: 95}
passInfo:
  mainStation: Abisko Östra
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Night trains from Stockholm need a reservation, and berths sell out in winter.
    ko: 스톡홀름에서 오는 야간열차는 예약이 필요하고 겨울에는 침대칸이 일찍 매진돼요.
