id: granada
name: Granada
nameKo: 그라나다
localName: Granada
country: ES
area: southern
lat: 37.1761
lng: -3.5976
timezone: Europe/Madrid
rank: 23
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, romance, food]
scene: castle
palette: sunset
description:
  en: The Alhambra glows red below the Sierra Nevada. In the bars, a tapa still comes free with each drink.
  ko: 설산을 등진 알람브라가 노을에 붉게 물들어요. 음료 한 잔마다 타파스가 따라 나와요.
activities:
  - {en: Alhambra, ko: 알람브라 궁전}
  - {en: Albaicín sunset, ko: 알바이신 노을}
  - {en: Tapas bars, ko: 타파스 투어}
nearby:
  - {name: Nerja, nameKo: 네르하, lat: 36.7455, lng: -3.8765, travelMinutes: 120}
  - {name: Guadix, nameKo: 과디스, lat: 37.2993, lng: -3.1392, travelMinutes: 60}
passInfo:
  mainStation: Granada
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
