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
