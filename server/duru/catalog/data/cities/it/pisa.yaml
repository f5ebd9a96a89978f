id: pisa
name: Pisa
nameKo: 피사
localName: Pisa
country: IT
area: southern
lat: 43.719
lng: 10.4
timezone: Europe/Rome
rank: 69
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, art]
scene: cathedral
palette: noon
description:
  en: The tower really does lean, beside a white cathedral on a lawn. Half a day covers it and the riverside.
  ko: 잔디 광장 위 사탑은 사진보다 더 기울어 보여요. 피렌체에서 반나절이면 다녀와요.
activities:
  - {en: Leaning Tower, ko: 피사의 사탑}
  - {en: Cathedral, ko: 피사 대성당}
  - {en: Arno walk, ko: 아르노 강변}
nearby:
  - {name: Lucca, nameKo: 루카, lat: 43.8435, lng: 10.504, travelMinutes: 30}
passInfo:
  mainStation: Pisa Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
