id: brasov
name: Brașov
nameKo: 브라쇼브
localName: Brașov
aliases: [브라쇼프, 브란성, Bran Castle]
country: RO
area: eastern
lat: 45.6422
lng: 25.5889
timezone: Europe/Bucharest
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, nature, villages]
scene: old-town
palette: autumn
description:
  en: Forested peaks press in on a Saxon square and its Black Church. Dracula's Bran Castle is under an hour away.
  ko: 숲 우거진 산 아래 검은 교회와 광장이 있어요. 드라큘라의 브란성까지 한 시간이 안 걸려요.
activities:
  - {en: Bran Castle, ko: 브란성}
  - {en: Black Church, ko: 검은 교회}
  - {en: Mount Tâmpa, ko: 틈파산}
nearby:
  - {name: Sinaia, nameKo: 시나이아, lat: 45.35, lng: 25.5481, travelMinutes: 60}
  - {name: Râșnov, nameKo: 르슈노브, lat: 45.5833, lng: 25.45, travelMinutes: 25}
passInfo:
  mainStation: Brașov
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterRegio, InterCity and night trains need a reservation; Regio trains do not.
    ko: IR, IC와 야간열차는 예약이 필요하고 레지오 열차는 예약 없이 타요.
