id: seville
name: Seville
nameKo: 세비야
localName: Sevilla
aliases: [세빌, 세비아]
country: ES
area: southern
lat: 37.3886
lng: -5.9953
timezone: Europe/Madrid
rank: 22
nights: {min: 2, usual: 2, max: 4}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple, family, friends]
tastes: [history, romance, food, nightlife]
scene: cathedral
palette: golden
description:
  en: Orange trees shade a Mudéjar palace and a vast cathedral. After dark, flamenco takes over.
  ko: 오렌지 나무 사이로 대성당과 알카사르가 서 있어요. 밤에는 본고장 플라멩코를 만나요.
activities:
  - {en: Plaza de España, ko: 스페인 광장}
  - {en: Real Alcázar, ko: 알카사르}
  - {en: Flamenco, ko: 플라멩코}
nearby:
  - {name: Córdoba, nameKo: 코르도바, lat: 37.8815, lng: -4.779, travelMinutes: 45}
  - {name: Cádiz, nameKo: 카디스, lat: 36.531, lng: -6.296, travelMinutes: 100}
  - {name: Ronda, nameKo: 론다, lat: 36.7423, lng: -5.1664, travelMinutes: 135}
passInfo:
  mainStation: Sevilla Santa Justa
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
