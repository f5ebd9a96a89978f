id: turku
name: Turku
nameKo: 투르쿠
localName: Turku
aliases: [Åbo]
country: FI
area: northern
lat: 60.4518
lng: 22.2666
timezone: Europe/Helsinki
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8]
suits: [solo, couple, family]
tastes: [history, food, nature]
scene: river-city
palette: spring
description:
  en: Finland's old capital strings its cafés along the Aura. The Moomins live on an island nearby.
  ko: 아우라강을 따라 성과 대성당이 이어지는 옛 수도예요. 근처 섬에 무민 월드가 있어요.
activities:
  - {en: Turku Castle, ko: 투르쿠성}
  - {en: Moominworld, ko: 무민 월드}
  - {en: Aura riverside, ko: 아우라 강변}
nearby:
  - {name: Naantali, nameKo: 난탈리, lat: 60.4674, lng: 22.0243, travelMinutes: 30}
passInfo:
  mainStation: Turku
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Seat reservations are optional on VR InterCity and Pendolino trains.
    ko: VR 인터시티와 펜돌리노의 좌석 예약은 선택이에요.
connections:
  - id: helsinki-turku-intercity
    mode: train
    operatorId: vr
    service: InterCity
    calls: {helsinki: 0, turku: 115}
    fareEur: 20
    isPassCovered: true
  - id: stockholm-turku-ferry
    mode: ferry
    operatorId: viking-line
    calls: {stockholm: 0, turku: 660}
    fareEur: 50
    isOvernight: true
    isApproximate: true
