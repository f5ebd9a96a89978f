id: bergen
name: Bergen
nameKo: 베르겐
localName: Bergen
country: "NO"
area: northern
lat: 60.394
lng: 5.325
timezone: Europe/Oslo
rank: 112
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8]
suits: [solo, couple, family]
tastes: [nature, history, food]
scene: fjord
palette: autumn
description:
  en: Crooked wooden wharves sit between seven mountains. Fjord boats leave from beside the fish market.
  ko: 일곱 산에 둘러싸인 항구에 목조 상관이 늘어서 있어요. 피오르 여행의 관문이에요.
activities:
  - {en: Bryggen, ko: 브뤼겐}
  - {en: Fløyen funicular, ko: 플뢰엔 전망대}
  - {en: Fjord cruise, ko: 피오르 크루즈}
nearby:
  - {name: Voss, nameKo: 보스, lat: 60.629, lng: 6.417, travelMinutes: 75}
  - {name: Flåm, nameKo: 플롬, lat: 60.8628, lng: 7.1137, travelMinutes: 165}
passInfo:
  mainStation: Bergen
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reserve long-distance trains ahead; they fill up in summer.
    ko: 장거리 열차는 미리 예약하세요. 여름에는 자리가 빨리 차요.
