id: monaco
name: Monaco
nameKo: 모나코
localName: Monaco
aliases: [Monte Carlo, 몬테카를로]
country: MC
area: western
lat: 43.7384
lng: 7.4246
timezone: Europe/Monaco
rank: 88
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, friends]
tastes: [shopping, nightlife, romance]
scene: harbour
palette: night
description:
  en: A whole country is stacked around a harbour of yachts. The palace has one hill, the casino the other.
  ko: 요트 가득한 항구를 둘러싼 작은 나라예요. 한쪽 언덕엔 대공궁, 맞은편엔 카지노가 있어요.
activities:
  - {en: Monte Carlo Casino, ko: 몬테카를로 카지노}
  - {en: Prince's Palace, ko: 대공궁}
  - {en: Port Hercule, ko: 에르퀼 항구}
nearby:
  - {name: Èze, nameKo: 에즈, lat: 43.7278, lng: 7.3617, travelMinutes: 25}
  - {name: Menton, nameKo: 망통, lat: 43.776, lng: 7.505, travelMinutes: 12}
passInfo:
  mainStation: Monaco-Monte-Carlo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
