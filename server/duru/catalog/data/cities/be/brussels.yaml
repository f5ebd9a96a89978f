id: brussels
name: Brussels
nameKo: 브뤼셀
localName: Bruxelles
aliases: [Brussel, 브뤼쉘]
country: BE
area: western
lat: 50.8467
lng: 4.3525
timezone: Europe/Brussels
rank: 32
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [food, art, history]
scene: old-town
palette: night
description:
  en: Gilded guild houses glow on the Grand-Place. Waffles, chocolate and beer fill the lanes around it.
  ko: 밤이면 그랑플라스의 길드 하우스가 금빛으로 빛나요. 골목마다 와플과 초콜릿 향이 나요.
activities:
  - {en: Grand-Place, ko: 그랑플라스}
  - {en: Chocolate shops, ko: 초콜릿 가게}
  - {en: Magritte Museum, ko: 마그리트 미술관}
nearby:
  - {name: Ghent, nameKo: 겐트, lat: 51.0543, lng: 3.722, travelMinutes: 30}
  - {name: Bruges, nameKo: 브뤼헤, lat: 51.2085, lng: 3.2247, travelMinutes: 60}
  - {name: Dinant, nameKo: 디낭, lat: 50.2605, lng: 4.9125, travelMinutes: 95}
passInfo:
  mainStation: Bruxelles-Midi
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Eurostar and TGV need a reservation; Belgian InterCity trains do not.
    ko: 유로스타와 TGV는 예약이 필요하고 벨기에 인터시티는 예약 없이 타요.
