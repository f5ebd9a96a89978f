id: kitzbuhel
name: Kitzbühel
nameKo: 키츠뷔엘
localName: Kitzbühel
aliases: [키츠뷜, Kitzbuehel]
country: AT
area: alps
lat: 47.4464
lng: 12.3919
timezone: Europe/Vienna
rank: 350
nights: {min: 0, usual: 2, max: 4}
bestMonths: [1, 2, 3, 7, 8]
suits: [couple, friends]
tastes: [nature, shopping]
scene: alpine-village
palette: night
description:
  en: Skiing's most feared downhill finishes beside a pastel old town. In summer you can hike the course.
  ko: 악명 높은 활강 코스가 파스텔 빛 구시가 옆에서 끝나요. 여름엔 그 코스를 걸어 볼 수 있어요.
activities:
  - {en: Hahnenkamm, ko: 하넨캄}
  - {en: Skiing, ko: 스키}
nearby:
  - {name: Kufstein, nameKo: 쿠프슈타인, lat: 47.5833, lng: 12.1667, travelMinutes: 55}
  - {name: Zell am See, nameKo: 첼암제, lat: 47.3235, lng: 12.7969, travelMinutes: 50}
passInfo:
  mainStation: Kitzbühel
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet and InterCity reservations are optional; regional trains take none.
    ko: 레일젯과 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: salzburg-kitzbuhel-train
    mode: train
    operatorId: oebb
    service: IR
    calls: {salzburg: 0, zell-am-see: 92, kitzbuhel: 140}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: innsbruck-zell-am-see-train
    mode: train
    operatorId: oebb
    service: REX
    calls: {innsbruck: 0, kitzbuhel: 70, zell-am-see: 118}
    fareEur: 33
    isPassCovered: true
    isApproximate: true
  - id: munich-kitzbuhel-train
    mode: train
    operatorId: oebb
    service: REX
    calls: {munich: 0, kitzbuhel: 125}
    fareEur: 38
    isPassCovered: true
    changeAt: [Wörgl Hbf]
    isApproximate: true
places:
  - id: hahnenkamm
    name: Hahnenkamm
    nameKo: 하넨캄
    kind: ride
    lat: 47.42417
    lng: 12.36528
    visitMinutes: 180
    description: {en: "Stand in the Streif's starting hut", ko: "전설의 활강 코스 출발대"}
  - id: kitzbuheler-horn
    name: Kitzbüheler Horn
    nameKo: 키츠뷔엘러 호른
    kind: ride
    lat: 47.47667
    lng: 12.43083
    visitMinutes: 180
    isExcursion: true
    description: {en: "An Alpine flower garden near the top", ko: "정상의 고산 식물원"}
  - id: schwarzsee
    name: Schwarzsee
    nameKo: 슈바르츠 호수
    kind: nature
    lat: 47.4572
    lng: 12.3689
    visitMinutes: 90
    description: {en: "A warm moor lake facing the Wilder Kaiser", ko: "바위산이 비치는 따뜻한 호수"}
  - id: kupferplatte-mine
    name: Kupferplatte Mine
    nameKo: 쿠퍼플라테 광산
    kind: museum
    lat: 47.38985
    lng: 12.42578
    visitMinutes: 90
    description: {en: "Ride a train into an old copper mine", ko: "열차로 들어가는 옛 구리 광산"}
  - id: vorderstadt
    name: Vorderstadt
    nameKo: 포르더슈타트
    kind: shoppingStreet
    lat: 47.4465
    lng: 12.3915
    visitMinutes: 40
    description: {en: "Ski fashion in pastel gabled houses", ko: "파스텔 건물의 스키 패션 거리"}
