id: selcuk
name: Selçuk
nameKo: 셀추크
localName: Selçuk
aliases: [셀축, 에페소, 에페수스, 에베소, Ephesus]
country: TR
area: southern
lat: 37.9508
lng: 27.3689
timezone: Europe/Istanbul
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history]
scene: ruins
palette: golden
description:
  en: Marble streets lead to the library of ancient Ephesus. Storks nest on the aqueduct in town.
  ko: 대리석 길 끝에 고대 에페소의 도서관이 서 있어요. 마을 수도교 위엔 황새가 둥지를 틀어요.
activities:
  - {en: Ephesus, ko: 에페소 유적}
  - {en: Şirince, ko: 쉬린제 마을}
  - {en: Mary's House, ko: 성모 마리아의 집}
nearby:
  - {name: Şirince, nameKo: 쉬린제, lat: 37.9425, lng: 27.4328, travelMinutes: 20}
  - {name: Kuşadası, nameKo: 쿠샤다스, lat: 37.8601, lng: 27.2571, travelMinutes: 30}
places:
  - id: ephesus
    name: Ephesus
    nameKo: 에페소 유적
    kind: ruins
    lat: 37.93972
    lng: 27.34083
    visitMinutes: 180
    description: {en: "Enter at the top gate and walk downhill", ko: "남문에서 내려오며 보는 고대 도시"}
  - id: library-of-celsus
    name: Library of Celsus
    nameKo: 켈수스 도서관
    kind: ruins
    lat: 37.93914
    lng: 27.34075
    visitMinutes: 30
    description: {en: "The two-storey marble facade", ko: "에페소의 상징인 대리석 정면"}
  - id: house-of-the-virgin-mary
    name: House of the Virgin Mary
    nameKo: 성모 마리아의 집
    kind: church
    lat: 37.91153
    lng: 27.33397
    visitMinutes: 60
    description: {en: "A pilgrim chapel in the hills", ko: "산속의 작은 순례지"}
  - id: basilica-of-st-john
    name: Basilica of St John
    nameKo: 성 요한 교회
    kind: ruins
    lat: 37.9525
    lng: 27.36778
    visitMinutes: 60
    description: {en: "Built over the apostle's tomb", ko: "사도 요한의 무덤 위 성당 터"}
  - id: ephesus-museum
    name: Ephesus Museum
    nameKo: 에페소 박물관
    kind: museum
    lat: 37.94899
    lng: 27.36785
    visitMinutes: 60
    description: {en: "Two statues of Ephesian Artemis", ko: "아르테미스 여신상 두 점"}
  - id: temple-of-artemis
    name: Temple of Artemis
    nameKo: 아르테미스 신전
    kind: ruins
    lat: 37.94972
    lng: 27.36389
    visitMinutes: 20
    description: {en: "One column of an ancient wonder", ko: "기둥 하나 남은 세계 7대 불가사의"}
  - id: saturday-market
    name: Saturday Market
    nameKo: 토요 시장
    kind: market
    lat: 37.94752
    lng: 27.37076
    visitMinutes: 45
    closedOn: [mon, tue, wed, thu, fri, sun]
    description: {en: "Figs, olives and village cheese", ko: "무화과와 올리브, 시골 치즈"}
