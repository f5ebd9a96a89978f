id: portsmouth
name: Portsmouth
nameKo: 포츠머스
localName: Portsmouth
country: GB
area: western
lat: 50.798
lng: -1.105
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history, shopping]
scene: harbour
palette: noon
description:
  en: Nelson's Victory and Henry VIII's Mary Rose share a dockyard. A hovercraft skims to the Isle of Wight.
  ko: 넬슨 제독의 빅토리호가 있는 해군 도시예요. 호버크래프트로 와이트섬에 건너가요.
activities:
  - {en: Historic Dockyard, ko: 역사 조선소}
  - {en: Spinnaker Tower, ko: 스피니커 타워}
  - {en: Isle of Wight, ko: 와이트섬}
nearby:
  - {name: Ryde, nameKo: 라이드, lat: 50.73, lng: -1.162, travelMinutes: 22}
connections:
  - id: brighton-portsmouth-southern
    mode: train
    operatorId: national-rail
    service: Southern
    calls: {brighton: 0, portsmouth: 85}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
  - id: london-portsmouth-south-western-railway
    mode: train
    operatorId: national-rail
    service: South Western Railway
    calls: {london: 0, portsmouth: 95}
    fareEur: 42
    isPassCovered: true
    isApproximate: true
  - id: winchester-portsmouth-south-western-railway
    mode: train
    operatorId: national-rail
    service: South Western Railway
    calls: {winchester: 0, portsmouth: 58}
    fareEur: 16
    isPassCovered: true
    isApproximate: true
  - id: portsmouth-cardiff-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {portsmouth: 0, salisbury: 75, bath: 135, bristol: 150, cardiff: 205}
    fareEur: 60
    isPassCovered: true
    isApproximate: true
places:
  - id: hms-victory
    name: HMS Victory
    nameKo: 빅토리호
    kind: museum
    lat: 50.80176
    lng: -1.1096
    visitMinutes: 90
    description: {en: "Walk the decks where Nelson fell", ko: "넬슨 제독이 전사한 기함"}
  - id: mary-rose-museum
    name: Mary Rose Museum
    nameKo: 메리 로즈 박물관
    kind: museum
    lat: 50.8022
    lng: -1.109
    visitMinutes: 90
    description: {en: "A Tudor warship raised from the seabed", ko: "바다에서 건진 튜더 시대 전함"}
  - id: spinnaker-tower
    name: Spinnaker Tower
    nameKo: 스피니커 타워
    kind: viewpoint
    lat: 50.7956
    lng: -1.10857
    visitMinutes: 45
    description: {en: "A glass floor 100 m over the harbour", ko: "항구 위 100m의 유리 바닥"}
  - id: hms-warrior
    name: HMS Warrior
    nameKo: 워리어호
    kind: museum
    lat: 50.79833
    lng: -1.10889
    visitMinutes: 60
    description: {en: "The iron-hulled warship of 1860", ko: "1860년의 철갑 전함"}
  - id: abarbistro
    name: Abarbistro
    kind: restaurant
    lat: 50.7918
    lng: -1.1047
    visitMinutes: 75
  - id: gunwharf-quays
    name: Gunwharf Quays
    nameKo: 건워프 키스
    kind: outlet
    lat: 50.7956
    lng: -1.1059
    visitMinutes: 120
    description: {en: "Waterfront outlets under the tower", ko: "타워 아래의 바닷가 아웃렛"}
