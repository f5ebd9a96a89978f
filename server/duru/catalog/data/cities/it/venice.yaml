id: venice
name: Venice
nameKo: 베네치아
localName: Venezia
aliases: [베니스]
country: IT
area: southern
lat: 45.4371
lng: 12.3345
timezone: Europe/Rome
rank: 8
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [romance, art, history]
scene: canal
palette: sunset
description:
  en: A city of canals where the bus is a boat. Stay the night to have its lanes after the crowds leave.
  ko: 자동차 대신 배가 다니는 물의 도시예요. 하룻밤 묵으면 고요한 새벽 골목을 만나요.
activities:
  - {en: St Mark's Square, ko: 산마르코 광장}
  - {en: Gondola ride, ko: 곤돌라}
  - {en: Burano, ko: 부라노섬}
nearby:
  - {name: Burano, nameKo: 부라노, lat: 45.4855, lng: 12.417, travelMinutes: 45}
  - {name: Padua, nameKo: 파도바, lat: 45.407, lng: 11.876, travelMinutes: 30}
  - {name: Verona, nameKo: 베로나, lat: 45.442, lng: 10.997, travelMinutes: 75}
passInfo:
  mainStation: Venezia Santa Lucia
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
