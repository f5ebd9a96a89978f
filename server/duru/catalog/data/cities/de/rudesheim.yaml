id: rudesheim
name: Rüdesheim
nameKo: 뤼데스하임
localName: Rüdesheim am Rhein
aliases: [Ruedesheim]
country: DE
area: central
lat: 49.9787
lng: 7.9234
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [villages, food, romance]
scene: vineyard
palette: golden
description:
  en: A cable car floats over Riesling vines above the Rhine. Boats leave for the castles and the Loreley rock.
  ko: 라인강 변 리슬링 포도밭 위로 케이블카가 지나가요. 로렐라이로 가는 유람선도 여기서 타요.
activities:
  - {en: Vineyard cable car, ko: 포도밭 케이블카}
  - {en: Drosselgasse, ko: 드로셀 골목}
  - {en: Rhine cruise, ko: 라인강 유람선}
nearby:
  - {name: Bacharach, nameKo: 바하라흐, lat: 50.0573, lng: 7.7695, travelMinutes: 75}
  - {name: Loreley, nameKo: 로렐라이, lat: 50.1394, lng: 7.7289, travelMinutes: 60}
passInfo:
  mainStation: Rüdesheim (Rhein)
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
places:
  - id: niederwald-monument
    name: Niederwald Monument
    nameKo: 니더발트 기념비
    localName: Niederwalddenkmal
    kind: viewpoint
    lat: 49.98103
    lng: 7.89983
    visitMinutes: 90
    description: {en: "Ride the cable car over the vines", ko: "포도밭 케이블카로 오르는 전망대"}
  - id: abbey-of-st-hildegard
    name: Abbey of St Hildegard
    nameKo: 성 힐데가르트 수도원
    kind: church
    lat: 49.9925
    lng: 7.92806
    visitMinutes: 60
    description: {en: "Nuns make wine on the hill", ko: "수녀들이 와인을 빚는 수도원"}
  - id: rheinstein-castle
    name: Rheinstein Castle
    nameKo: 라인슈타인성
    kind: castle
    lat: 49.9937
    lng: 7.85843
    visitMinutes: 90
    description: {en: "A Romantic castle on the far bank's cliff", ko: "강 건너 절벽 위의 고성"}
  - id: ehrenfels-castle
    name: Ehrenfels Castle
    nameKo: 에렌펠스 성터
    kind: ruins
    lat: 49.97522
    lng: 7.87991
    visitMinutes: 60
    description: {en: "A toll castle among the vineyards", ko: "포도밭 속 옛 통행세 성"}
  - id: mouse-tower
    name: Mouse Tower
    nameKo: 쥐의 탑
    kind: landmark
    lat: 49.9719
    lng: 7.88083
    visitMinutes: 15
    description: {en: "A toll tower on an islet, seen from the boat", ko: "유람선에서 보이는 강 위의 탑"}
  - id: drosselgasse
    name: Drosselgasse
    nameKo: 드로셀 골목
    kind: foodStreet
    lat: 49.9785
    lng: 7.9218
    visitMinutes: 60
    description: {en: "144 m of wine taverns and live music", ko: "와인 주점이 이어지는 좁은 골목"}
