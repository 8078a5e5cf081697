# Label positions. Names and town positions: swisstopo, swissNAMES3D 2020.

# In descending order of population class.
towns:
  - { name: Luzern, lat: 47.04497, lon: 8.3028 }
  - { name: Horw, lat: 47.01649, lon: 8.30861 }
  - { name: Hergiswil, lat: 46.98906, lon: 8.3086 }
  - { name: Stansstad, lat: 46.97567, lon: 8.34036 }
  - { name: Ennetbürgen, lat: 46.98307, lon: 8.4106 }
  - { name: Buochs, lat: 46.97525, lon: 8.42087 }
  - { name: Beckenried, lat: 46.96651, lon: 8.47393 }
  - { name: Brunnen, lat: 47.00161, lon: 8.60904 }
  - { name: Weggis, lat: 47.03353, lon: 8.42546 }
  - { name: Küssnacht am Rigi, lat: 47.08612, lon: 8.43695 }
  - { name: Meggen, lat: 47.04593, lon: 8.37684 }
  - { name: Kastanienbaum, lat: 47.00812, lon: 8.338 }
  - { name: Emmetten, lat: 46.95688, lon: 8.51174 }
  - { name: Seedorf, lat: 46.87979, lon: 8.61111 }
  - { name: Flüelen, lat: 46.89864, lon: 8.62303 }
  - { name: Gersau, lat: 46.99464, lon: 8.5213 }
  - { name: Vitznau, lat: 47.01069, lon: 8.48482 }
  - { name: Greppen, lat: 47.05464, lon: 8.43061 }
  - { name: St. Niklausen, lat: 47.03138, lon: 8.33681 }
  - { name: Alpnachstad, lat: 46.95306, lon: 8.28147 }
  - { name: Kehrsiten, lat: 46.9991, lon: 8.36509 }
  - { name: Seelisberg, lat: 46.96467, lon: 8.57933 }
  - { name: Bauen, lat: 46.9345, lon: 8.57859 }
  - { name: Sisikon, lat: 46.94969, lon: 8.62104 }
  - { name: Morschach, lat: 46.98258, lon: 8.61782 }
  - { name: Merlischachen, lat: 47.06514, lon: 8.40639 }

basins:
  - { name: Urnersee, lat: 46.94129, lon: 8.60224 }
  - { name: Gersauer Becken, lat: 46.979, lon: 8.504 }
  - { name: Treibbecken, lat: 46.992, lon: 8.572 }
  - { name: Vitznauer Becken, lat: 47.013, lon: 8.429 }
  - { name: Chrüztrichter, lat: 47.01814, lon: 8.36816 }
  - { name: Küssnachtersee, lat: 47.04681, lon: 8.4009 }
  - { name: Luzernersee, lat: 47.04214, lon: 8.33533 }
  - { name: Horwer Bucht, lat: 47.002, lon: 8.315 }
  - { name: Alpnachersee, lat: 46.96444, lon: 8.31025 }
