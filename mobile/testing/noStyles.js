// Stands in for stylesheets, which Metro compiles and Jest does not.
